// Model-labelled. These only widen a search, and are never shown as fact. See `thesaurus` for how a line is read.
// A line holds names of one and the same drug: never a relative, an isomer, a prodrug or a trade name. Spellings
// that the rules in language/spelling.ts already merge need no line.

export const SUBSTANCES = `
acepromazina, acetilpromazina
acepromazina > acp
acetilcisteína > n-acetilcisteína, nac
ácido acetilsalicílico, acetilsalicilato, aspirina
ácido acetilsalicílico, acetilsalicilato > aas
ácido clavulánico, clavulanato
ácido fusídico, fusidato
ácido tolfenámico, tolfenamato
ácido oxálico > oxalato
ácido clodrónico, clodronato
ácido tiludrónico, tiludronato
ácido hialurónico, hialuronato
ácido tióctico, acidum thiocticum, ácido lipoico
ácido 2-fenoxi-2-metilpropiónico > fenoximetilpropiónico
alfacipermetrina, alfametrina
altrenogest, aliltrembolona
bencilpenicilina > penicilina G
bencilpenicilina procaína > procainpenicilina
fenoximetilpenicilina > penicilina V
benzatina > benzatínica
bencilpenicilina procaína > procaínica
butilescopolamina, butilhioscina, butilbromuro de hioscina, butilbromuro de escopolamina
butilescopolamina, butilhioscina > n-butilbromuro
escopolamina, hioscina
butóxido de piperonilo > pbo
ciclosporina > ciclosporina A
cloprostenol > prostaglandina, pgf2
dinoprost > prostaglandina F2 alfa, pgf2
clorfenamina, clorfeniramina
clortetraciclina > clorotetraciclina, ctc
oxitetraciclina > otc
colistina > polimixina E, colimicina
cumafós, coumafós
desoxicorticosterona, desoxicortona, deoxicorticosterona
desoxicorticosterona pivalato, desoxicortona pivalato > docp
dexpantenol > pantenol, provitamina B5
dihidroestreptomicina > dhs
dimetilsulfóxido, dmso
dimpilato, diazinón
diprofilina, difilina
enilconazol, imazalil
epinefrina, adrenalina
norepinefrina, noradrenalina
estradiol > oestradiol
estriol > oestriol
etamsilato, ciclonamina
fenilpropanolamina, norefedrina
fenilpropanolamina > ppa
fenobarbital, fenobarbitona, fenemal
pentobarbital, pentobarbitona
tiopental, tiopentona, pentotal
flugestona, fluorogestona
furosemida, frusemida
torasemida, torsemida
glucosa, dextrosa
glicerol, glicerina
gonadorelina > gnrh, lhrh
gonadotropina coriónica ~equina > hcg, gonadotrofina coriónica
gonadotropina sérica, gonadotropina coriónica equina > pmsg, ecg, gonadotrofina sérica
folitropina, hormona foliculoestimulante > fsh, folitropina
lutropina, hormona luteinizante > lh, lutropina
guaifenesina, éter gliceril guayacólico
hidrocortisona, cortisol
hidroclorotiazida > hctz
hierro dextrano, gleptoferrón > hierro, iron
insulina zinc protamina > pzi
interleucina, interleukina
isoflurano, isofluorano
sevoflurano, sevofluorano
ketamina > cetamina
ketoconazol > cetoconazol
ketoprofeno > cetoprofeno
levotiroxina, tiroxina, l-tiroxina
levotiroxina > t4
lidocaína, lignocaína, xilocaína
medroxiprogesterona > mpa
meglumina antimonato, meglumina antimoniato > antimoniato de meglumina, antimonio, antimonial
menbutona, ácido genabílico
metamizol, dipirona, noramidopirina
metopreno > s-metopreno
paracetamol, acetaminofén
paromomicina, aminosidina
pentosano polisulfato > pps
petidina, meperidina
povidona yodada, polividona yodada > yodo
salbutamol, albuterol
sulfadimidina, sulfametazina
suxametonio, succinilcolina
tetracaína, ametocaína
tetracosactida, cosintropina, tetracosactrina
tetracosactida > acth
tiamazol, metimazol
tilvalosina, acetilisovaleriltilosina
triclorfón, metrifonato
trimetoprima > tmp
carbón activado, carbón activo
células madre > stem cells
cloruro de sodio > nacl, suero salino, suero fisiológico, solución salina
cloruro de potasio > kcl
bromuro de potasio > kbr
bicarbonato, hidrogenocarbonato
silybum marianum > cardo mariano
matricaria recutita > manzanilla, chamomilla
hypericum perforatum > hipérico, hierba de San Juan
achillea millefolium > milenrama
echinacea > equinácea
strychnos nux-vomica > nuez vómica
aconitum > acónito
symphytum > consuelda
chelidonium > celidonia
sulfur > azufre
phosphorus > fósforo
`;

/** Names for several substances of one medicine. */
export const COMBINATIONS = `
amoxicilina clavulánico > amoxiclavulánico, amoxiclav, coamoxiclav
vitamina A vitamina D3 vitamina E > vitamina AD3E
`;

export const SALTS = `
hidrocloruro, clorhidrato, hydrochloride, hcl
dihidrocloruro, diclorhidrato, dihydrochloride
hidrobromuro, bromhidrato, hydrobromide
iohidrato, yodhidrato, hidroyoduro, hydroiodide
embonato, pamoato
mesilato, metanosulfonato
besilato, bencenosulfonato
digluconato > gluconato
hexaacetato > acetato
dipropionato > propionato
antimonato, antimoniato
cloruro, chloride
bromuro, bromide
yoduro, iodide
sodio, sódico
potasio, potásico
calcio, cálcico
magnesio, magnésico
hierro, férrico, ferroso
cobre, cúprico, copper
selenito, selenato > selenio
monohidrato > monohidratado
dihidrato > dihidratado
trihidrato > trihidratado
`;

export const VITAMINS = `
vitamina A, retinol, retinilo
vitamina B1, tiamina, aneurina
vitamina B2, riboflavina
vitamina B3, nicotinamida, niacinamida
ácido nicotínico, niacina > vitamina B3
nicotinamida > niacina
dexpantenol, pantenol, pantotenato, ácido pantoténico > vitamina B5
vitamina B5 > ácido pantoténico
vitamina B6, piridoxina
biotina, vitamina B7, vitamina B8, vitamina H
vitamina B9, ácido fólico, folato
cianocobalamina, hidroxocobalamina > vitamina B12, cobalamina
vitamina B12 > cobalamina, cianocobalamina
vitamina C, ácido ascórbico, ascorbato
vitamina D2, ergocalciferol
vitamina D3, colecalciferol
vitamina E, tocoferol, tocoferilo
tocoferol, tocoferilo > alfatocoferol
vitamina K1, fitomenadiona, fitonadiona, filoquinona
vitamina K3, menadiona
`;

/** What vaccines protect against, by the disease, its agent and its initials. */
export const ANTIGENS = `
moquillo, distemper, cdv
parvovirus, parvovirosis
parvovirus canino > cpv
adenovirus canino > cav, hepatitis infecciosa canina
parainfluenza canina > cpiv
leptospira, leptospirosis
bordetella, bordetelosis
bordetella bronchiseptica > tos de las perreras, traqueobronquitis infecciosa
rabia, antirrábica, rabies
leishmania, leishmaniosis, leishmaniasis
leucemia felina, felv
panleucopenia felina > fpv, parvovirus felino
calicivirus, calicivirosis
rinotraqueítis felina, herpes felino, herpesvirus felino, fhv
peritonitis infecciosa felina, pif, fip
chlamydia, chlamydophila, clamidia, clamidiosis
borrelia, borreliosis, enfermedad de Lyme
lengua azul, fiebre catarral ovina, btv
rinotraqueítis infecciosa bovina, herpesvirus bovino, ibr
diarrea vírica bovina, diarrea viral bovina, bvd
respiratorio sincitial > brsv, vrsb
enfermedad hemorrágica epizoótica, ehe
aujeszky, pseudorrabia
síndrome reproductivo y respiratorio porcino, síndrome respiratorio y reproductor porcino, prrs
circovirus, circovirosis, pcv
erysipelothrix, mal rojo, erisipela
actinobacillus pleuropneumoniae, pleuroneumonía porcina
mycoplasma, micoplasmosis
mycoplasma hyopneumoniae, neumonía enzoótica
lawsonia, ileítis, enteropatía proliferativa
glaesserella parasuis, haemophilus parasuis, enfermedad de Glässer
influenza, gripe
clostridium, clostridiosis, clostridios
clostridium tetani, tetánico, tétanos
escherichia coli, e. coli, colibacilosis
salmonella, salmonelosis
pasteurella, pasteurelosis
mannheimia haemolytica, pasteurella haemolytica
brucella, brucelosis
coxiella, fiebre Q
staphylococcus, estafilococo
streptococcus, estreptococo
arcanobacterium pyogenes, trueperella pyogenes
mixoma, mixomatosis
enfermedad hemorrágica del conejo, rhd, rhdv
gumboro, bursitis infecciosa, ibd
newcastle > ndv
eimeria > coccidiosis, coccidios
`;

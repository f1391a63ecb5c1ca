// Model-labelled. See `thesaurus` for how a line is read.

/** Conditions, by their clinical and their everyday names. A parasite also answers to its common group. */
export const CLINICAL_TERMS = `
mastitis, mamitis
agalactia, agalaxia
acetonemia, cetosis
hipocalcemia, fiebre de la leche, fiebre vitularia, paresia puerperal
hipomagnesemia, tetania de los pastos, tetania de la hierba
timpanismo, meteorismo
retención placentaria, retención de placenta, retención de membranas fetales, retención de secundinas
endometritis > metritis
metritis, piometra > infección uterina
celo, estro
anestro > falta de celo
gestación, preñez
pseudogestación, pseudopreñez, falsa gestación, embarazo psicológico
pododermatitis, necrobacilosis interdigital > pedero, panadizo, cojera
pedero > pododermatitis
laminitis, infosura
cojera, claudicación
neumonía, pulmonía, pneumonía
bronconeumonía, pleuroneumonía > neumonía, pulmonía
enfermedad respiratoria bovina, síndrome respiratorio bovino > srb, erb
traqueobronquitis infecciosa, tos de las perreras
vómito, emesis
vómito > antiemético
cinetosis, mareo
diarrea > antidiarreico
gastroenteritis > enteritis
estreñimiento, constipación
anorexia, inapetencia, falta de apetito
fiebre, pirexia
fiebre > antipirético
dolor, analgesia
dolor > analgésico
inflamación > antiinflamatorio
artrosis, osteoartritis, osteoartrosis, enfermedad articular degenerativa
osteomuscular, musculoesquelético, locomotor
prurito, picor, picazón
dermatitis atópica, atopia
alergia, alérgica
dapp, dermatitis alérgica por pulgas
pioderma, piodermia
dermatofitosis, tiña
microsporum, trichophyton > tiña, dermatofitosis, hongos
micosis, infección fúngica > hongos
malassezia, candida > levaduras, hongos
otitis > infección de oído
conjuntivitis > infección ocular
queratoconjuntivitis seca, ojo seco
queratoconjuntivitis > conjuntivitis
cistitis, infección urinaria, infección del tracto urinario
insuficiencia renal, enfermedad renal, fallo renal
insuficiencia cardiaca, fallo cardiaco
insuficiencia cardiaca congestiva > icc
cardiomiopatía, miocardiopatía
hipertensión > tensión alta
hiperadrenocorticismo, hipercortisolismo, cushing
hipoadrenocorticismo, addison
epilepsia > convulsiones
convulsiones, crisis epilépticas
sedación, tranquilización
sedación > sedante
anestesia > anestésico
preanestesia, premedicación
eutanasia, sacrificio
neoplasia, tumor, cáncer
mastocitoma, linfoma, sarcoma, carcinoma > tumor, cáncer
shock, choque
septicemia, sepsis
intoxicación, envenenamiento
carencia, deficiencia, déficit
anemia ferropénica > deficiencia de hierro
hemorragia, sangrado
herida > lesión
infestación, parasitosis
ctenocephalides, pulicosis > pulgas
ixodes, rhipicephalus, dermacentor, hyalomma, amblyomma, haemaphysalis > garrapatas
trichodectes, felicola, linognathus, haematopinus, bovicola, damalinia, solenopotes, pediculosis > piojos
sarcoptes, psoroptes, chorioptes, notoedres, demodex, otodectes > sarna, ácaros
sarna > ácaros
sarcoptes, sarcóptica
demodex, demodicosis, demodécica
otodectes, otodéctica, otoacariosis, ácaros del oído
dermanyssus, ácaro rojo
varroa, varroosis, varroasis
phlebotomus, flebotomos
culex, aedes > mosquitos
stomoxys, haematobia, musca > moscas
hypoderma, hipodermosis, barros
oestrus ovis, estrosis
miasis, gusanera
toxocara, toxascaris, ascaris, parascaris, ascaridia > áscaris, ascáridos, nematodos, lombrices, gusanos redondos
ancylostoma, uncinaria > anquilostomas, nematodos, lombrices
trichuris > tricúridos, nematodos, lombrices
haemonchus, ostertagia, teladorsagia, cooperia, trichostrongylus, nematodirus, oesophagostomum > nematodos, lombrices
strongylus, strongyloides, oxyuris, capillaria > nematodos, lombrices
nematodos, nematodosis > lombrices, gusanos, vermes
dictyocaulus, aelurostrongylus, angiostrongylus, metastrongylus > vermes pulmonares, gusanos pulmonares, nematodos
dirofilaria, dirofilariosis, filariosis, filaria, gusano del corazón
taenia, dipylidium, echinococcus, moniezia, anoplocephala, mesocestoides > tenias, cestodos, gusanos planos
cestodos, cestodosis > tenias
echinococcus, equinococosis, hidatidosis
fasciola, fasciolosis, distomatosis, duela
isospora, cystoisospora, coccidiosis > coccidios, coccidiosis
cryptosporidium, criptosporidiosis
giardia, giardiasis, giardiosis
babesia, babesiosis, piroplasmosis
ehrlichia, ehrlichiosis
brachyspira hyodysenteriae, disentería porcina
inmunización > vacuna, vacunación
`;

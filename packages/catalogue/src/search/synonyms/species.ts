// Model-labelled. See `thesaurus` for how a line is read.

/** Other words for the same animal. A young or female one also answers to its species. */
export const SPECIES_NAMES = `
perros, canino
cachorros > perros, canino, perritos
gatos, felino
gatitos > gatos, felino
bovino, vacuno, bóvidos
vacas, terneros, novillas, toros > bovino, vacuno
terneros > becerros, chotos
porcino, cerdos, cochinos, puercos, gorrinos, marranos, suidos
lechones, verracos > porcino, cerdos
lechones > cochinillos
ovino, ovejas, lanar
corderos > ovino, borregos
caprino, cabras, cabrío
cabritos > caprino, chivos
caballos, equino, équidos
yeguas, potros, ponis > caballos, equino
asno, burros
pollos, broilers
gallinas, pollitas, pollitos > pollos, aves
pollos, pavos, patos, ocas, codornices, perdices, faisanes, palomas > aves, avícola
aves, aviar, pájaros
ocas, gansos
conejos, cunícola
cobayas, cuy, conejillo de Indias
abejas, colmenas, apicultura
peces, pez, acuicultura
engorde, cebo
lactación, lactancia, ordeño
gestantes, preñadas
`;

/** What is for a whole species is for each of its kinds. */
export const SPECIES_MEMBERS = `
perros > cachorros
gatos > gatitos
bovino > vacas, terneros, becerros, novillas, toros, rumiantes
ovino > corderos, carneros, borregos, rumiantes
caprino > cabritos, chivos, rumiantes
porcino > lechones, verracos
caballos > yeguas, potros
pollos > gallinas, pollitos
conejos > gazapos
`;

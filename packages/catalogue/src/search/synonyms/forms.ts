// Model-labelled. See `thesaurus` for how a line is read.

/** Forms, routes and sizes as vets and owners call them. */
export const FORMS = `
pipeta, spot on, unción dorsal puntual
unción dorsal puntal > pipeta, spot on
pour on, unción dorsal continua
comprimidos, pastillas, tabletas, tablets
comprimidos > píldoras, cpr, comps
masticables, chewable
sabor, palatables, apetitosos, aromatizados, saborizados
inyectable > inyección, injection
perfusión, infusión
perfusión > suero, gotero, fluido
pulverización, spray, aerosol
pulverización > pulverizador
solución oral, suspensión oral > jarabe
jarabe > solución oral
colirio > gotas oftálmicas, gotas oculares, ojos
oftálmica, ocular
oftálmica > ojos
ótica, auricular
ótica > oídos
cutánea, tópica
cutánea > piel
nasal, intranasal
pomada, ungüento
champú, shampoo
intramamaria > cánula, jeringa
premezcla > premix, pienso
agua de bebida > soluble
inhalación > inhalatorio, gas
intraruminal > bolo
esponja vaginal, liberación vaginal > dispositivo intravaginal
liberación prolongada > retard
intramuscular > im
intravenosa > iv, endovenosa
subcutánea > sc
vía oral > vo
`;

const GIVEN_NAMES =
  "Adriana,Antônio Carlos,Cícero,Edivaldo,Francisca,João Batista,José Ribamar,Raimundo,Sebastião,Terezinha,Ângela,Benedito,Cleide,Domingos,Elisângela,Genivaldo,Iracema,Josué,Luzia,Manoel,Neusa,Osvaldo,Rosângela,Severino,Valdete,Wanderley,Maria do Socorro,Gilmar,Ivonete".split(
    ","
  )

const FAMILY_NAMES =
  "Conceição Lima,Souza,Alves Pereira,Nunes,das Chagas,Ramos,Costa,Nonato,Rocha,de Jesus,Barbosa,dos Santos,Ferreira da Silva,Gomes,Araújo,Cardoso,Ribeiro,Carvalho,Martins,Oliveira,Rodrigues,Batista,Nascimento".split(
    ","
  )

/** The list lengths are coprime, so the first 667 names are distinct. */
export function buildFullName(index: number): string {
  return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`
}

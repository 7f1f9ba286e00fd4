_version: 2
asset_is_not_a_case:
  en: "This asset is not a case. Edit it to make it one."
  pt-BR: "Este item não é um case. Edite-o para transformá-lo em um."
  es: "Este equipo no es un case. Edítalo para convertirlo en uno."
case_cycle:
  en: "%{name} cannot go inside itself or inside a case that it holds."
  pt-BR: "%{name} não pode ficar dentro de si mesmo nem de um case que ele contém."
  es: "%{name} no puede ir dentro de sí mismo ni de un case que contiene."
case_too_deep:
  en: "Cases can be nested at most %{limit} deep."
  pt-BR: "Os cases podem ter no máximo %{limit} níveis."
  es: "Los cases pueden tener como máximo %{limit} niveles."
case_too_full:
  en: "A case can hold at most %{limit} items, counting those in inner cases."
  pt-BR: "Um case comporta no máximo %{limit} itens, contando os dos cases internos."
  es: "Un case admite como máximo %{limit} equipos, contando los de los cases interiores."

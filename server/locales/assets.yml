_version: 2
dmx_universes_exhausted:
  en: "The batch would pass universe %{limit}. Start at a lower universe."
  pt-BR: "O lote passaria do universo %{limit}. Comece em um universo menor."
  es: "El lote pasaría del universo %{limit}. Empieza en un universo menor."
duplicate_codes:
  en: "These codes are already in use: %{codes}"
  pt-BR: "Estes códigos já estão em uso: %{codes}"
  es: "Estos códigos ya están en uso: %{codes}"
folder_cycle:
  en: "A folder cannot be moved into itself or one of its subfolders."
  pt-BR: "Uma pasta não pode ser movida para dentro dela mesma ou de uma subpasta dela."
  es: "Una carpeta no se puede mover dentro de sí misma ni de una de sus subcarpetas."
folder_has_assets:
  en: "This folder has assets. Move them to another folder first."
  pt-BR: "Esta pasta tem equipamentos. Mova-os para outra pasta primeiro."
  es: "Esta carpeta tiene equipos. Muévelos antes a otra carpeta."
folder_has_subfolders:
  en: "This folder has subfolders. Move or delete them first."
  pt-BR: "Esta pasta tem subpastas. Mova-as ou exclua-as primeiro."
  es: "Esta carpeta tiene subcarpetas. Muévelas o elimínalas antes."
folder_name_taken:
  en: "There is already a folder with this name here."
  pt-BR: "Já existe uma pasta com este nome aqui."
  es: "Ya hay una carpeta con este nombre aquí."
folder_too_deep:
  en: "Folders can be at most %{limit} levels deep."
  pt-BR: "As pastas podem ter no máximo %{limit} níveis."
  es: "Las carpetas pueden tener como máximo %{limit} niveles."
invalid_hex_tag:
  en: "Enter %{min} to %{max} hexadecimal digits (0-9, A-F)."
  pt-BR: "Informe de %{min} a %{max} dígitos hexadecimais (0-9, A-F)."
  es: "Introduce de %{min} a %{max} dígitos hexadecimales (0-9, A-F)."
model_is_counted_by_quantity:
  en: "%{name} is counted by quantity, so it has no individual assets."
  pt-BR: "%{name} é contado por quantidade, por isso não tem itens individuais."
  es: "%{name} se cuenta por cantidad, así que no tiene equipos individuales."

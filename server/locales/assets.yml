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
  pt-BR: "Esta pasta tem itens. Mova-os para outra pasta primeiro."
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
asset_is_at_event:
  en: "This asset is at %{event}. Return it before you delete it."
  pt-BR: "Este item está em %{event}. Devolva-o antes de excluí-lo."
  es: "Este equipo está en %{event}. Devuélvelo antes de eliminarlo."
bulk_quantity_below_out:
  en: "%{count} are at events now, so the quantity cannot be lower."
  pt-BR: "Há %{count} em eventos agora, então a quantidade não pode ser menor."
  es: "Hay %{count} en eventos ahora, así que la cantidad no puede ser menor."
case_has_contents:
  en: "Unpack this case first."
  pt-BR: "Esvazie este case primeiro."
  es: "Vacía antes este case."
code_in_use:
  en: "%{name} already has the code %{code}."
  pt-BR: "%{name} já tem o código %{code}."
  es: "%{name} ya tiene el código %{code}."
dmx_spans_universes:
  en: "The last channel would be past 512. Use a lower address or the next universe."
  pt-BR: "O último canal passaria de 512. Use um endereço menor ou o próximo universo."
  es: "El último canal pasaría de 512. Usa una dirección menor o el siguiente universo."
invalid_weight:
  en: "Enter a weight from 0 to %{max} kg, with at most %{digits} decimal places."
  pt-BR: "Informe um peso de 0 a %{max} kg, com no máximo %{digits} casas decimais."
  es: "Introduce un peso de 0 a %{max} kg, con %{digits} decimales como máximo."
model_has_assets:
  en: "This model has individual assets, so it cannot be counted by quantity."
  pt-BR: "Este modelo tem itens individuais, por isso não pode ser contado por quantidade."
  es: "Este modelo tiene equipos individuales, así que no se puede contar por cantidad."
model_has_pick_quantities:
  en: "A quantity of this model is on a pick list or at an event, so it must stay counted by quantity."
  pt-BR: "Há uma quantidade deste modelo em uma lista de separação ou em um evento, então ele deve continuar contado por quantidade."
  es: "Hay una cantidad de este modelo en una lista de carga o en un evento, así que debe seguir contándose por cantidad."
model_in_use:
  en: "Assets, quotes or pick lists refer to this model. Mark it as inactive instead."
  pt-BR: "Há itens, orçamentos ou listas de separação com este modelo. Marque-o como inativo."
  es: "Hay equipos, presupuestos o listas de carga con este modelo. Márcalo como inactivo."
model_name_taken:
  en: "There is already a model with this name."
  pt-BR: "Já existe um modelo com este nome."
  es: "Ya hay un modelo con este nombre."
tag_in_use:
  en: "This tag belongs to %{name} (%{code})."
  pt-BR: "Esta tag pertence a %{name} (%{code})."
  es: "Este tag pertenece a %{name} (%{code})."

_version: 2
import_ambiguous_number:
  en: "In “%{value}” the separator could mark decimals or thousands. Choose the file's decimal separator."
  pt-BR: "Em “%{value}” o separador pode indicar decimais ou milhares. Escolha o separador decimal do arquivo."
  es: "En “%{value}” el separador puede indicar decimales o miles. Elige el separador decimal del archivo."
import_case_exists:
  en: "This case is already in Gearcall. Clear this cell, and pack the item by scanning it after the import."
  pt-BR: "Este case já está no Gearcall. Limpe esta célula e embale o item pela leitura depois da importação."
  es: "Este case ya está en Gearcall. Vacía esta celda y guarda el equipo escaneándolo después de importar."
import_case_not_in_file:
  en: "No row of this file has the code %{code}. Add a row for the case, or clear this cell."
  pt-BR: "Nenhuma linha deste arquivo tem o código %{code}. Adicione uma linha para o case ou limpe esta célula."
  es: "Ninguna fila de este archivo tiene el código %{code}. Añade una fila para el case o vacía esta celda."
import_case_too_deep:
  en: "A case cannot be inside itself, and cases can be nested at most %{limit} deep."
  pt-BR: "Um case não pode estar dentro de si mesmo, e o limite é de %{limit} níveis."
  es: "Un case no puede estar dentro de sí mismo, y el límite es de %{limit} niveles."
import_cell_is_date:
  en: "The spreadsheet turned this cell into a date. Format the column as text and type the value again."
  pt-BR: "A planilha transformou esta célula em data. Formate a coluna como texto e digite o valor de novo."
  es: "La hoja de cálculo convirtió esta celda en fecha. Da formato de texto a la columna y vuelve a escribir el valor."
import_cell_is_error:
  en: "This cell shows %{value}. Correct its formula or type a value."
  pt-BR: "Esta célula mostra %{value}. Corrija a fórmula ou digite um valor."
  es: "Esta celda muestra %{value}. Corrige la fórmula o escribe un valor."
import_cell_is_uncalculated:
  en: "This formula was saved without its result. Open the file in a spreadsheet program and save it again."
  pt-BR: "Esta fórmula foi salva sem o resultado. Abra o arquivo em um programa de planilhas e salve de novo."
  es: "Esta fórmula se guardó sin su resultado. Abre el archivo en una hoja de cálculo y guárdalo de nuevo."
import_dmx_incomplete:
  en: "Fill in the DMX universe, address and channels together, or none of them."
  pt-BR: "Preencha universo, endereço e canais DMX juntos, ou nenhum deles."
  es: "Completa el universo, la dirección y los canales DMX juntos, o ninguno."
import_dmx_overflow:
  en: "The channels run past address 512. Use a lower address."
  pt-BR: "Os canais passam do endereço 512. Use um endereço menor."
  es: "Los canales pasan de la dirección 512. Usa una dirección menor."
import_extra_cells:
  en: "This row has more values than the header has columns. Name every column, and put quotation marks around a value that contains the separator."
  pt-BR: "Esta linha tem mais valores do que o cabeçalho tem colunas. Dê nome a todas as colunas e coloque entre aspas os valores que contêm o separador."
  es: "Esta fila tiene más valores que columnas el encabezado. Pon nombre a todas las columnas y escribe entre comillas los valores que contengan el separador."
import_field_mapped_twice:
  en: "Choose only one column for %{field}."
  pt-BR: "Escolha apenas uma coluna para %{field}."
  es: "Elige solo una columna para %{field}."
import_file_empty:
  en: "This file is empty. Choose a file with a header row and one row for each record."
  pt-BR: "Este arquivo está vazio. Escolha um arquivo com cabeçalho e uma linha por registro."
  es: "Este archivo está vacío. Elige un archivo con encabezado y una fila por registro."
import_file_too_large:
  en: "A file can be at most %{limit} MB. Split it, and import each part."
  pt-BR: "O arquivo pode ter no máximo %{limit} MB. Divida-o e importe cada parte."
  es: "El archivo puede tener como máximo %{limit} MB. Divídelo e importa cada parte."
import_has_errors:
  en: "Nothing was imported, because the file has errors. Correct them and try again."
  pt-BR: "Nada foi importado porque o arquivo tem erros. Corrija-os e tente de novo."
  es: "No se importó nada porque el archivo tiene errores. Corrígelos e inténtalo de nuevo."
import_lost_digits:
  en: "The spreadsheet rounded this value to %{value}, so digits are missing. Format the column as text and enter the value again."
  pt-BR: "A planilha arredondou este valor para %{value}, então faltam dígitos. Formate a coluna como texto e informe o valor de novo."
  es: "La hoja de cálculo redondeó este valor a %{value}, así que faltan dígitos. Da formato de texto a la columna y vuelve a introducir el valor."
import_model_detail_differs:
  en: "An earlier row of %{name} has another value here. Use one value for all rows of a model."
  pt-BR: "Uma linha anterior de %{name} tem outro valor aqui. Use o mesmo valor em todas as linhas de um modelo."
  es: "Una fila anterior de %{name} tiene otro valor aquí. Usa el mismo valor en todas las filas de un modelo."
import_model_is_tagged:
  en: "%{name} is already in Gearcall as a model with individual assets. Use another name, or remove the quantity."
  pt-BR: "%{name} já está no Gearcall como modelo com itens individuais. Use outro nome ou remova a quantidade."
  es: "%{name} ya está en Gearcall como modelo con equipos individuales. Usa otro nombre o quita la cantidad."
import_model_mixed_tracking:
  en: "%{name} has both individual rows and rows with only a quantity. Use one way for each model."
  pt-BR: "%{name} tem linhas individuais e linhas só com quantidade. Use uma única forma por modelo."
  es: "%{name} tiene filas individuales y filas solo con cantidad. Usa una sola forma por modelo."
import_model_spelled_twice:
  en: "%{name} is spelled differently in an earlier row. Use one spelling."
  pt-BR: "%{name} está escrito de outra forma em uma linha anterior. Use uma só grafia."
  es: "%{name} está escrito de otra forma en una fila anterior. Usa una sola grafía."
import_name_column_required:
  en: "Choose the column that holds the names. Row %{row} is read as the header, so add a header row if the file has none."
  pt-BR: "Escolha a coluna que contém os nomes. A linha %{row} é lida como cabeçalho, então adicione um se o arquivo não tiver."
  es: "Elige la columna que contiene los nombres. La fila %{row} se lee como encabezado, así que añade uno si el archivo no lo tiene."
import_not_a_number:
  en: "“%{value}” is not a number. Type digits only, with a decimal point or comma if needed."
  pt-BR: "“%{value}” não é um número. Digite apenas algarismos, com vírgula ou ponto decimal se precisar."
  es: "“%{value}” no es un número. Escribe solo cifras, con coma o punto decimal si hace falta."
import_not_utf8:
  en: "This file is not UTF-8 text, so its accents could be misread. In your spreadsheet program, save it as “CSV UTF-8” or as an Excel workbook (.xlsx)."
  pt-BR: "Este arquivo não é texto UTF-8, e os acentos poderiam ser lidos errado. No seu programa de planilhas, salve como “CSV UTF-8” ou como pasta de trabalho do Excel (.xlsx)."
  es: "Este archivo no es texto UTF-8 y los acentos podrían leerse mal. En tu hoja de cálculo, guárdalo como “CSV UTF-8” o como libro de Excel (.xlsx)."
import_not_whole_number:
  en: "Use a whole number instead of %{value}."
  pt-BR: "Use um número inteiro em vez de %{value}."
  es: "Usa un número entero en lugar de %{value}."
import_quantity_exceeds_rows:
  en: "The quantity is %{quantity}, but this model has fewer rows. Give each individual item its own row, or track the model by quantity."
  pt-BR: "A quantidade é %{quantity}, mas este modelo tem menos linhas. Use uma linha para cada item individual ou controle o modelo por quantidade."
  es: "La cantidad es %{quantity}, pero este modelo tiene menos filas. Usa una fila por equipo individual o controla el modelo por cantidad."
import_quantity_merged:
  en: "This quantity is merged with the row above. Unmerge the cells, and give each row its own quantity."
  pt-BR: "Esta quantidade está mesclada com a linha de cima. Desfaça a mesclagem e informe a quantidade de cada linha."
  es: "Esta cantidad está combinada con la fila de arriba. Separa las celdas e indica la cantidad de cada fila."
import_quantity_with_code:
  en: "A row with a code, serial number or tag is one item, so its quantity must be 1. To count the model by quantity, clear those cells."
  pt-BR: "Uma linha com código, número de série ou tag é um único item, então a quantidade deve ser 1. Para contar o modelo por quantidade, limpe essas células."
  es: "Una fila con código, número de serie o tag es un solo equipo, así que la cantidad debe ser 1. Para contar el modelo por cantidad, vacía esas celdas."
import_sheet_not_found:
  en: "This file has no sheet named “%{name}”."
  pt-BR: "Este arquivo não tem uma aba chamada “%{name}”."
  es: "Este archivo no tiene una hoja llamada “%{name}”."
import_too_many_columns:
  en: "A file can have at most %{limit} columns."
  pt-BR: "O arquivo pode ter no máximo %{limit} colunas."
  es: "El archivo puede tener como máximo %{limit} columnas."
import_too_many_decimals:
  en: "This cell holds %{value}. Round it to %{digits} decimal places."
  pt-BR: "Esta célula contém %{value}. Arredonde para %{digits} casas decimais."
  es: "Esta celda contiene %{value}. Redondéalo a %{digits} decimales."
import_too_many_folders:
  en: "A file can name at most %{limit} folders. Check that this is the right column."
  pt-BR: "O arquivo pode citar no máximo %{limit} pastas. Confira se esta é a coluna certa."
  es: "El archivo puede nombrar como máximo %{limit} carpetas. Comprueba que esta sea la columna correcta."
import_too_many_rows:
  en: "A file can have at most %{limit} rows. Split it, and import each part."
  pt-BR: "O arquivo pode ter no máximo %{limit} linhas. Divida-o e importe cada parte."
  es: "El archivo puede tener como máximo %{limit} filas. Divídelo e importa cada parte."
import_unclosed_quote:
  en: "Row %{row} opens a quotation mark that is never closed. Close or remove it."
  pt-BR: "A linha %{row} abre aspas que nunca são fechadas. Feche ou remova as aspas."
  es: "La fila %{row} abre unas comillas que nunca se cierran. Ciérralas o quítalas."
import_unknown_choice:
  en: "“%{value}” is not recognised. Use one of: %{expected}."
  pt-BR: "“%{value}” não foi reconhecido. Use uma destas opções: %{expected}."
  es: "No se reconoce “%{value}”. Usa una de estas opciones: %{expected}."
import_unreadable_workbook:
  en: "This workbook cannot be read. Save it as .xlsx without a password, or as “CSV UTF-8”."
  pt-BR: "Não foi possível ler esta planilha. Salve como .xlsx sem senha ou como “CSV UTF-8”."
  es: "No se puede leer este libro. Guárdalo como .xlsx sin contraseña o como “CSV UTF-8”."
import_value_repeated:
  en: "Row %{row} has the same value. Each item needs its own."
  pt-BR: "A linha %{row} tem o mesmo valor. Cada item precisa do seu."
  es: "La fila %{row} tiene el mismo valor. Cada equipo necesita el suyo."
import_value_taken:
  en: "This already belongs to %{code} (%{name}), which is another item."
  pt-BR: "Isto já pertence a %{code} (%{name}), que é outro item."
  es: "Esto ya pertenece a %{code} (%{name}), que es otro equipo."
import_workbook_too_large:
  en: "This workbook expands to more than %{limit} MB. Save the sheet as “CSV UTF-8”, or split it."
  pt-BR: "Esta planilha ocupa mais de %{limit} MB ao ser aberta. Salve a aba como “CSV UTF-8” ou divida-a."
  es: "Este libro ocupa más de %{limit} MB al abrirse. Guarda la hoja como “CSV UTF-8” o divídela."

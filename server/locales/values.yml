_version: 2
invalid_amount:
  en: "Enter an amount from 0 to %{max}, such as 19.99."
  pt-BR: "Informe um valor de 0 a %{max}, como 19.99."
  es: "Introduce un importe de 0 a %{max}, como 19.99."
invalid_currency:
  en: "Enter a three-letter currency code, such as USD."
  pt-BR: "Informe um código de moeda de três letras, como BRL."
  es: "Introduce un código de moneda de tres letras, como EUR."
invalid_email:
  en: "Enter a valid email address."
  pt-BR: "Informe um e-mail válido."
  es: "Introduce un correo válido."
invalid_photo_url:
  en: "This is not the address of an uploaded photo."
  pt-BR: "Este não é o endereço de uma foto enviada."
  es: "Esta no es la dirección de una foto subida."
out_of_range:
  en: "Enter a number from %{min} to %{max}."
  pt-BR: "Informe um número de %{min} a %{max}."
  es: "Introduce un número de %{min} a %{max}."
text_has_control_character:
  en: "Remove line breaks and invisible characters."
  pt-BR: "Remova quebras de linha e caracteres invisíveis."
  es: "Quita los saltos de línea y los caracteres invisibles."
text_required:
  en: "Fill this in."
  pt-BR: "Preencha este campo."
  es: "Completa este campo."
text_too_long:
  en: "Use at most %{limit} characters."
  pt-BR: "Use no máximo %{limit} caracteres."
  es: "Usa como máximo %{limit} caracteres."
too_many_decimals:
  en: "Use at most %{digits} decimal places."
  pt-BR: "Use no máximo %{digits} casas decimais."
  es: "Usa como máximo %{digits} decimales."
too_many_items:
  en: "Send at most %{limit} items at a time."
  pt-BR: "Envie no máximo %{limit} itens por vez."
  es: "Envía como máximo %{limit} elementos a la vez."
year_out_of_range:
  en: "Choose a year from %{min} to %{max}."
  pt-BR: "Escolha um ano de %{min} a %{max}."
  es: "Elige un año de %{min} a %{max}."

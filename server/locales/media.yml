_version: 2
photo_has_too_many_pixels:
  en: "A photo can have at most %{limit} megapixels. Choose a smaller one."
  pt-BR: "Uma foto pode ter no máximo %{limit} megapixels. Escolha uma menor."
  es: "Una foto puede tener como máximo %{limit} megapíxeles. Elige una más pequeña."
photo_too_large:
  en: "A photo can be at most %{limit} MB. Choose a smaller one."
  pt-BR: "Uma foto pode ter no máximo %{limit} MB. Escolha uma menor."
  es: "Una foto puede ocupar como máximo %{limit} MB. Elige una más pequeña."
photo_unreadable:
  en: "This file can’t be read as a photo. Choose a JPEG, PNG or WebP image."
  pt-BR: "Não foi possível ler este arquivo como foto. Escolha uma imagem JPEG, PNG ou WebP."
  es: "No se puede leer este archivo como foto. Elige una imagen JPEG, PNG o WebP."

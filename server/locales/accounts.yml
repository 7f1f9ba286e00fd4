_version: 2
email_taken:
  en: "An account with this email already exists. Sign in instead."
  pt-BR: "Já existe uma conta com este e-mail. Entre com ela."
  es: "Ya existe una cuenta con este correo. Inicia sesión."
invalid_credentials:
  en: "That email and password don’t match."
  pt-BR: "O e-mail e a senha não conferem."
  es: "El correo y la contraseña no coinciden."
invalid_password_length:
  en: "Use %{min} to %{max} characters."
  pt-BR: "Use de %{min} a %{max} caracteres."
  es: "Usa de %{min} a %{max} caracteres."
too_many_attempts:
  en: "More than %{limit} attempts. Try again in %{minutes} minutes."
  pt-BR: "Mais de %{limit} tentativas. Tente de novo em %{minutes} minutos."
  es: "Más de %{limit} intentos. Inténtalo de nuevo en %{minutes} minutos."

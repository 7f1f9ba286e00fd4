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
invalid_reset_code:
  en: "This code is wrong, used or expired. Check the latest email, or ask for a new code."
  pt-BR: "Este código está errado, já foi usado ou expirou. Veja o e-mail mais recente ou peça um novo código."
  es: "Este código es incorrecto, ya se usó o caducó. Revisa el último correo o pide un código nuevo."
last_admin_of_companies:
  en: "You are the only admin of %{companies}. Make someone else an admin first."
  pt-BR: "Só você administra %{companies}. Torne outra pessoa administradora antes."
  es: "Solo tú administras %{companies}. Nombra antes a otro administrador."
mail_disabled:
  en: "This server can’t send email. Ask the person who runs it to set that up."
  pt-BR: "Este servidor não envia e-mails. Peça a quem o administra para configurar o envio."
  es: "Este servidor no puede enviar correos. Pide a quien lo gestiona que lo configure."
wrong_password:
  en: "That isn’t your current password."
  pt-BR: "Essa não é a sua senha atual."
  es: "Esa no es tu contraseña actual."

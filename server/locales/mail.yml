_version: 2
invite_mail_footer:
  en: "The code works once and expires in %{days} days. If you didn’t expect this invite, ignore it."
  pt-BR: "O código vale uma vez e expira em %{days} dias. Se você não esperava este convite, ignore-o."
  es: "El código sirve una vez y caduca en %{days} días. Si no esperabas esta invitación, ignórala."
invite_mail_introduction:
  en: "%{inviter} invited you to join %{company}. Follow the link, or choose “I have an invite code” in the app, and enter this code:"
  pt-BR: "%{inviter} convidou você para %{company}. Abra o link, ou escolha “Tenho um código de convite” no app, e digite este código:"
  es: "%{inviter} te invitó a %{company}. Abre el enlace, o elige «Tengo un código de invitación» en la app, y escribe este código:"
invite_mail_link:
  en: "Accept the invite"
  pt-BR: "Aceitar o convite"
  es: "Aceptar la invitación"
invite_mail_subject:
  en: "Join %{company} on Gearcall"
  pt-BR: "Junte-se a %{company} no Gearcall"
  es: "Únete a %{company} en Gearcall"
reset_mail_footer:
  en: "The code works once and expires in %{minutes} minutes. If you didn’t ask for it, ignore this email: your password stays the same."
  pt-BR: "O código vale uma vez e expira em %{minutes} minutos. Se você não o pediu, ignore este e-mail: sua senha continua a mesma."
  es: "El código sirve una vez y caduca en %{minutes} minutos. Si no lo pediste, ignora este correo: tu contraseña no cambia."
reset_mail_introduction:
  en: "Enter this code to choose a new password:"
  pt-BR: "Digite este código para escolher uma nova senha:"
  es: "Escribe este código para elegir una contraseña nueva:"
reset_mail_link:
  en: "Choose a new password"
  pt-BR: "Escolher uma nova senha"
  es: "Elegir una contraseña nueva"
reset_mail_subject:
  en: "Reset your Gearcall password"
  pt-BR: "Redefina sua senha do Gearcall"
  es: "Restablece tu contraseña de Gearcall"

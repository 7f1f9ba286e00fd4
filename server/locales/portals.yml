_version: 2
portal_unauthorized:
  en: "The portal's username or password is wrong, or was revoked."
  pt-BR: "O usuário ou a senha do portal está incorreto ou foi revogado."
  es: "El usuario o la contraseña del portal es incorrecto o fue revocado."
portal_revoked:
  en: "This portal has no password. Ask an admin to issue a new one."
  pt-BR: "Este portal não tem senha. Peça a um administrador para gerar uma nova."
  es: "Este portal no tiene contraseña. Pide a un administrador que genere una nueva."
portal_in_use:
  en: "This portal is attached to another check. Detach it first."
  pt-BR: "Este portal está ligado a outra conferência. Desligue-o primeiro."
  es: "Este portal está conectado a otra revisión. Desconéctalo primero."

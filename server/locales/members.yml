_version: 2
already_member:
  en: "This person is already a member. Change their role or reactivate them in the list."
  pt-BR: "Esta pessoa já é membro. Altere a função dela ou reative-a na lista."
  es: "Esta persona ya es miembro. Cambia su rol o reactívala en la lista."
invalid_invite_code:
  en: "This code is wrong, used or expired. Ask your admin for a new one."
  pt-BR: "Este código está errado, já foi usado ou expirou. Peça um novo ao administrador."
  es: "Este código es incorrecto, ya se usó o caducó. Pide uno nuevo a tu administrador."
invite_for_other_email:
  en: "This invite is for %{email}. Sign in with that address to accept it."
  pt-BR: "Este convite é para %{email}. Entre com esse e-mail para aceitá-lo."
  es: "Esta invitación es para %{email}. Inicia sesión con ese correo para aceptarla."
last_admin:
  en: "A company needs at least one admin. Make someone else an admin first."
  pt-BR: "A empresa precisa de pelo menos um administrador. Torne outra pessoa administradora antes."
  es: "La empresa necesita al menos un administrador. Nombra antes a otra persona."
too_many_invites:
  en: "A company can have at most %{limit} open invites. Revoke some first."
  pt-BR: "Uma empresa pode ter no máximo %{limit} convites em aberto. Revogue alguns antes."
  es: "Una empresa puede tener como máximo %{limit} invitaciones abiertas. Revoca algunas antes."

_version: 2
client_has_events:
  en: "This client has events. Mark them as inactive instead."
  pt-BR: "Este cliente tem eventos. Marque-o como inativo."
  es: "Este cliente tiene eventos. Márcalo como inactivo."
client_has_quotes:
  en: "This client has quotes. Mark them as inactive instead."
  pt-BR: "Este cliente tem orçamentos. Marque-o como inativo."
  es: "Este cliente tiene presupuestos. Márcalo como inactivo."

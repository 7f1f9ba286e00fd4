_version: 2
check_event_required:
  en: "Choose the event for this check."
  pt-BR: "Escolha o evento desta conferência."
  es: "Elige el evento de esta verificación."
check_finished:
  en: "This check is already finished."
  pt-BR: "Esta conferência já foi finalizada."
  es: "Esta verificación ya terminó."
check_cancelled:
  en: "This check was cancelled."
  pt-BR: "Esta conferência foi cancelada."
  es: "Esta verificación se canceló."

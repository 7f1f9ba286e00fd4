_version: 2
check_event_required:
  en: "Choose the event for this check."
  pt-BR: "Escolha o evento desta conferência."
  es: "Elige el evento de esta revisión."
check_finished:
  en: "This check is already finished."
  pt-BR: "Esta conferência já foi finalizada."
  es: "Esta revisión ya terminó."
check_cancelled:
  en: "This check was cancelled."
  pt-BR: "Esta conferência foi cancelada."
  es: "Esta revisión se canceló."
check_has_no_losses:
  en: "Items can be marked as lost only from a finished return or inventory."
  pt-BR: "Só é possível marcar itens como perdidos em um retorno ou inventário finalizado."
  es: "Solo se pueden marcar equipos como perdidos en una devolución o un inventario terminado."
resolution_outdated:
  en: "This item changed in the meantime. Look at the list again."
  pt-BR: "Este item mudou nesse meio-tempo. Confira a lista novamente."
  es: "Este equipo cambió mientras tanto. Revisa la lista de nuevo."

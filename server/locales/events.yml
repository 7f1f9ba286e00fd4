_version: 2
event_ends_before_start:
  en: "The end must be after the start."
  pt-BR: "O fim deve ser depois do início."
  es: "El fin debe ser posterior al inicio."
event_is_cancelled:
  en: "This event was cancelled and can no longer be changed."
  pt-BR: "Este evento foi cancelado e não pode mais ser alterado."
  es: "Este evento se canceló y ya no se puede modificar."
event_is_closed:
  en: "This event is closed and can no longer be changed."
  pt-BR: "Este evento está encerrado e não pode mais ser alterado."
  es: "Este evento está cerrado y ya no se puede modificar."
pick_list_clash:
  en: "Another event has reserved gear of this pick list on these dates, such as %{code} for “%{event}”. Remove that gear from one of the lists, or choose other dates."
  pt-BR: "Outro evento reservou equipamentos desta lista de separação nestas datas, como %{code} para “%{event}”. Remova-os de uma das listas ou escolha outras datas."
  es: "Otro evento ha reservado equipos de esta lista de preparación en estas fechas, como %{code} para «%{event}». Quítalos de una de las listas o elige otras fechas."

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
  es: "Otro evento ha reservado equipos de esta lista de carga en estas fechas, como %{code} para «%{event}». Quítalos de una de las listas o elige otras fechas."
event_has_checks:
  en: "This event has checks on record, so it cannot be deleted. Close or cancel it instead."
  pt-BR: "Este evento tem conferências registradas e não pode ser excluído. Encerre-o ou cancele-o."
  es: "Este evento tiene revisiones registradas y no se puede eliminar. Ciérralo o cancélalo."
event_has_finance_entries:
  en: "This event has finance entries, so it cannot be deleted. Close or cancel it instead."
  pt-BR: "Este evento tem lançamentos financeiros e não pode ser excluído. Encerre-o ou cancele-o."
  es: "Este evento tiene movimientos financieros y no se puede eliminar. Ciérralo o cancélalo."
event_has_gear_out:
  en: "Items still at this event: %{count}. Return them or mark them as lost first."
  pt-BR: "Itens ainda neste evento: %{count}. Faça o retorno ou marque-os como perdidos primeiro."
  es: "Equipos que siguen en este evento: %{count}. Devuélvelos o márcalos como perdidos primero."
staff_member_has_events:
  en: "This person is assigned to events. Mark them as inactive instead."
  pt-BR: "Esta pessoa está escalada em eventos. Marque-a como inativa."
  es: "Esta persona está asignada a eventos. Márcala como inactiva."
staff_member_is_inactive:
  en: "This person is inactive. Mark them as active to assign them."
  pt-BR: "Esta pessoa está inativa. Marque-a como ativa para escalá-la."
  es: "Esta persona está inactiva. Márcala como activa para asignarla."
vehicle_has_events:
  en: "This vehicle is assigned to events. Mark it as inactive instead."
  pt-BR: "Este veículo está escalado em eventos. Marque-o como inativo."
  es: "Este vehículo está asignado a eventos. Márcalo como inactivo."
vehicle_is_inactive:
  en: "This vehicle is inactive. Mark it as active to assign it."
  pt-BR: "Este veículo está inativo. Marque-o como ativo para escalá-lo."
  es: "Este vehículo está inactivo. Márcalo como activo para asignarlo."
vehicle_plate_taken:
  en: "Another vehicle has this plate."
  pt-BR: "Outro veículo já tem esta placa."
  es: "Otro vehículo ya tiene esta matrícula."

_version: 2
end_date_before_start:
  en: "Choose an end date on or after the start date."
  pt-BR: "Escolha uma data final igual ou posterior à data inicial."
  es: "Elige una fecha final igual o posterior a la fecha inicial."
quote_already_billed:
  en: "The event's receivables already cover this quote."
  pt-BR: "As contas a receber do evento já cobrem este orçamento."
  es: "Los cobros del evento ya cubren este presupuesto."
quote_event_cancelled:
  en: "This quote's event was cancelled. Duplicate the quote to book it again."
  pt-BR: "O evento deste orçamento foi cancelado. Duplique o orçamento para reservar de novo."
  es: "El evento de este presupuesto se canceló. Duplica el presupuesto para reservarlo de nuevo."
quote_has_active_event:
  en: "This quote has an event. Cancel the event first."
  pt-BR: "Este orçamento tem um evento. Cancele o evento primeiro."
  es: "Este presupuesto tiene un evento. Cancela primero el evento."
quote_has_event:
  en: "This quote has an event, so it cannot be deleted."
  pt-BR: "Este orçamento tem um evento e não pode ser excluído."
  es: "Este presupuesto tiene un evento y no se puede eliminar."
quote_line_is_blank:
  en: "Choose a model or describe the service."
  pt-BR: "Escolha um modelo ou descreva o serviço."
  es: "Elige un modelo o describe el servicio."
quote_not_approved:
  en: "Approve the quote first."
  pt-BR: "Aprove o orçamento primeiro."
  es: "Aprueba primero el presupuesto."
quote_title:
  en: "Quote %{number}"
  pt-BR: "Orçamento %{number}"
  es: "Presupuesto %{number}"
quote_total_too_large:
  en: "A quote can total at most %{max}."
  pt-BR: "Um orçamento pode somar no máximo %{max}."
  es: "Un presupuesto puede sumar como máximo %{max}."
sub_hire_exceeds_quantity:
  en: "Sub-hire at most the line's quantity."
  pt-BR: "Subloque no máximo a quantidade da linha."
  es: "Subalquila como máximo la cantidad de la línea."
window_end_before_start:
  en: "Choose an end that is after the start."
  pt-BR: "Escolha um fim posterior ao início."
  es: "Elige un fin posterior al inicio."

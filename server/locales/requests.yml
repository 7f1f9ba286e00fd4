_version: 2
company_required:
  en: "The X-Company-Id header must hold a company id."
  pt-BR: "O cabeçalho X-Company-Id deve conter o id de uma empresa."
  es: "El encabezado X-Company-Id debe contener el id de una empresa."
edit_conflict:
  en: "Someone else changed this while you were editing."
  pt-BR: "Outra pessoa alterou isto enquanto você editava."
  es: "Otra persona cambió esto mientras lo editabas."
forbidden:
  en: "Your role does not allow this."
  pt-BR: "Sua função não permite isso."
  es: "Tu rol no permite hacer esto."
idempotency_key_reused:
  en: "This Idempotency-Key was used for a different request."
  pt-BR: "Esta Idempotency-Key foi usada em outra solicitação."
  es: "Esta Idempotency-Key se usó en otra solicitud."
idempotency_key_too_long:
  en: "An Idempotency-Key has at most %{limit} characters."
  pt-BR: "Uma Idempotency-Key tem no máximo %{limit} caracteres."
  es: "Una Idempotency-Key tiene como máximo %{limit} caracteres."
internal_error:
  en: "Something went wrong on the server. Try again."
  pt-BR: "Algo deu errado no servidor. Tente de novo."
  es: "Algo falló en el servidor. Inténtalo de nuevo."
cursor_sort_mismatch:
  en: "The cursor belongs to another sort order. Start again from the first page."
  pt-BR: "O cursor pertence a outra ordenação. Recomece pela primeira página."
  es: "El cursor pertenece a otro orden. Vuelve a empezar por la primera página."
invalid_cursor:
  en: "The cursor is not from this list."
  pt-BR: "O cursor não é desta lista."
  es: "El cursor no es de esta lista."
invalid_field:
  en: "%{field}: %{cause}"
  pt-BR: "%{field}: %{cause}"
  es: "%{field}: %{cause}"
malformed_request:
  en: "The request cannot be read: %{cause}"
  pt-BR: "Não foi possível ler a solicitação: %{cause}"
  es: "No se puede leer la solicitud: %{cause}"
method_not_allowed:
  en: "This address does not accept that method."
  pt-BR: "Este endereço não aceita esse método."
  es: "Esta dirección no acepta ese método."
not_found:
  en: "This was not found. It may have been deleted."
  pt-BR: "Não encontramos isto. Pode ter sido excluído."
  es: "No se encontró. Puede que se haya eliminado."
request_too_large:
  en: "A request can be at most %{limit} MB."
  pt-BR: "Uma solicitação pode ter no máximo %{limit} MB."
  es: "Una solicitud puede ocupar como máximo %{limit} MB."
unauthorized:
  en: "Sign in to continue."
  pt-BR: "Entre para continuar."
  es: "Inicia sesión para continuar."
unavailable:
  en: "The server is busy. Try again in a moment."
  pt-BR: "O servidor está ocupado. Tente de novo em instantes."
  es: "El servidor está ocupado. Inténtalo de nuevo en un momento."

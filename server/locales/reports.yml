_version: 2
report_period_too_long:
  en: "Choose a period of at most %{limit} years."
  pt-BR: "Escolha um período de no máximo %{limit} anos."
  es: "Elige un periodo de %{limit} años como máximo."

_version: 2
currency_in_use:
  en: "Prices or amounts are already saved in %{currency}, so the currency can’t change."
  pt-BR: "Já há preços ou valores salvos em %{currency}, por isso a moeda não pode mudar."
  es: "Ya hay precios o importes guardados en %{currency}, así que la moneda no puede cambiar."

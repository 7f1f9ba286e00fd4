_version: 2
column_active:
  en: "Active"
  pt-BR: "Ativo"
  es: "Activo"
column_address:
  en: "Address"
  pt-BR: "Endereço"
  es: "Dirección"
column_amount:
  en: "Amount"
  pt-BR: "Valor"
  es: "Importe"
column_case_code:
  en: "Packed in"
  pt-BR: "Embalado em"
  es: "Guardado en"
column_changes:
  en: "Changes"
  pt-BR: "Alterações"
  es: "Cambios"
column_city:
  en: "City"
  pt-BR: "Cidade"
  es: "Ciudad"
column_client:
  en: "Client"
  pt-BR: "Cliente"
  es: "Cliente"
column_code:
  en: "Code"
  pt-BR: "Código"
  es: "Código"
column_day_rate:
  en: "Day rate"
  pt-BR: "Diária"
  es: "Tarifa diaria"
column_days:
  en: "Days"
  pt-BR: "Dias"
  es: "Días"
column_description:
  en: "Description"
  pt-BR: "Descrição"
  es: "Descripción"
column_discount:
  en: "Discount"
  pt-BR: "Desconto"
  es: "Descuento"
column_dmx_address:
  en: "DMX address"
  pt-BR: "Endereço DMX"
  es: "Dirección DMX"
column_dmx_footprint:
  en: "DMX channels"
  pt-BR: "Canais DMX"
  es: "Canales DMX"
column_dmx_universe:
  en: "DMX universe"
  pt-BR: "Universo DMX"
  es: "Universo DMX"
column_due_date:
  en: "Due date"
  pt-BR: "Vencimento"
  es: "Vencimiento"
column_email:
  en: "Email"
  pt-BR: "E-mail"
  es: "Correo"
column_end_date:
  en: "End date"
  pt-BR: "Data de término"
  es: "Fecha de fin"
column_equipment_total:
  en: "Equipment"
  pt-BR: "Equipamentos"
  es: "Equipos"
column_event:
  en: "Event"
  pt-BR: "Evento"
  es: "Evento"
column_folder:
  en: "Folder"
  pt-BR: "Pasta"
  es: "Carpeta"
column_is_case:
  en: "Is a case"
  pt-BR: "É um case"
  es: "Es un case"
column_kind:
  en: "Type"
  pt-BR: "Tipo"
  es: "Tipo"
column_model:
  en: "Model"
  pt-BR: "Modelo"
  es: "Modelo"
column_model_active:
  en: "Model active"
  pt-BR: "Modelo ativo"
  es: "Modelo activo"
column_name:
  en: "Name"
  pt-BR: "Nome"
  es: "Nombre"
column_nfc_uid:
  en: "NFC UID"
  pt-BR: "NFC UID"
  es: "NFC UID"
column_notes:
  en: "Notes"
  pt-BR: "Observações"
  es: "Notas"
column_paid_date:
  en: "Paid on"
  pt-BR: "Pago em"
  es: "Pagado el"
column_phone:
  en: "Phone"
  pt-BR: "Telefone"
  es: "Teléfono"
column_photo:
  en: "Photo"
  pt-BR: "Foto"
  es: "Foto"
column_quantity:
  en: "Quantity"
  pt-BR: "Quantidade"
  es: "Cantidad"
column_quote:
  en: "Quote"
  pt-BR: "Orçamento"
  es: "Presupuesto"
column_replacement_value:
  en: "Replacement value"
  pt-BR: "Valor de reposição"
  es: "Valor de reposición"
column_rfid_epc:
  en: "RFID EPC"
  pt-BR: "RFID EPC"
  es: "RFID EPC"
column_rfid_tid:
  en: "RFID TID"
  pt-BR: "RFID TID"
  es: "RFID TID"
column_serial:
  en: "Serial number"
  pt-BR: "Número de série"
  es: "Número de serie"
column_service_total:
  en: "Services"
  pt-BR: "Serviços"
  es: "Servicios"
column_shelf_location:
  en: "Shelf location"
  pt-BR: "Localização"
  es: "Ubicación"
column_source:
  en: "Read by"
  pt-BR: "Lido por"
  es: "Leído por"
column_start_date:
  en: "Start date"
  pt-BR: "Data de início"
  es: "Fecha de inicio"
column_status:
  en: "Status"
  pt-BR: "Status"
  es: "Estado"
column_status_note:
  en: "Status note"
  pt-BR: "Nota do status"
  es: "Nota del estado"
column_sub_hired:
  en: "Sub-hired"
  pt-BR: "Sublocado"
  es: "Subalquilado"
column_superseded:
  en: "Superseded"
  pt-BR: "Substituído"
  es: "Sustituido"
column_supplier:
  en: "Supplier"
  pt-BR: "Fornecedor"
  es: "Proveedor"
column_tax:
  en: "Tax"
  pt-BR: "Imposto"
  es: "Impuesto"
column_tax_id:
  en: "Tax ID"
  pt-BR: "CPF/CNPJ"
  es: "Identificación fiscal"
column_time:
  en: "Time"
  pt-BR: "Data e hora"
  es: "Fecha y hora"
column_total:
  en: "Total"
  pt-BR: "Total"
  es: "Total"
column_tracking:
  en: "Tracking"
  pt-BR: "Controle"
  es: "Control"
column_unit_price:
  en: "Unit price"
  pt-BR: "Preço unitário"
  es: "Precio unitario"
column_user:
  en: "User"
  pt-BR: "Usuário"
  es: "Usuario"
column_venue:
  en: "Venue"
  pt-BR: "Local"
  es: "Lugar"
column_watts:
  en: "Power (W)"
  pt-BR: "Potência (W)"
  es: "Potencia (W)"
column_weight_kg:
  en: "Weight (kg)"
  pt-BR: "Peso (kg)"
  es: "Peso (kg)"
export_too_many_rows:
  en: "An export can have at most %{limit} rows. Choose a shorter period."
  pt-BR: "Uma exportação pode ter no máximo %{limit} linhas. Escolha um período menor."
  es: "Una exportación puede tener como máximo %{limit} filas. Elige un periodo más corto."
word_approved:
  en: "Approved"
  pt-BR: "Aprovado"
  es: "Aprobado"
word_bulk:
  en: "By quantity"
  pt-BR: "Por quantidade"
  es: "Por cantidad"
word_company:
  en: "Company"
  pt-BR: "Empresa"
  es: "Empresa"
word_created:
  en: "Registered"
  pt-BR: "Cadastrado"
  es: "Registrado"
word_deleted:
  en: "Deleted"
  pt-BR: "Excluído"
  es: "Eliminado"
word_dispatched:
  en: "Dispatched"
  pt-BR: "Saída"
  es: "Salida"
word_draft:
  en: "Draft"
  pt-BR: "Rascunho"
  es: "Borrador"
word_edited:
  en: "Edited"
  pt-BR: "Editado"
  es: "Editado"
word_event:
  en: "At event"
  pt-BR: "Em evento"
  es: "En evento"
word_found:
  en: "Found"
  pt-BR: "Encontrado"
  es: "Encontrado"
word_individual:
  en: "Individual"
  pt-BR: "Pessoa física"
  es: "Particular"
word_lost:
  en: "Lost"
  pt-BR: "Perdido"
  es: "Perdido"
word_maintenance:
  en: "Maintenance"
  pt-BR: "Manutenção"
  es: "Mantenimiento"
word_maintenance_in:
  en: "Sent to maintenance"
  pt-BR: "Enviado para manutenção"
  es: "Enviado a mantenimiento"
word_maintenance_out:
  en: "Back from maintenance"
  pt-BR: "Voltou da manutenção"
  es: "Volvió de mantenimiento"
word_manual:
  en: "By hand"
  pt-BR: "Manual"
  es: "Manual"
word_moved:
  en: "Moved"
  pt-BR: "Movido"
  es: "Movido"
word_nfc:
  en: "NFC"
  pt-BR: "NFC"
  es: "NFC"
word_no:
  en: "No"
  pt-BR: "Não"
  es: "No"
word_packed:
  en: "Packed"
  pt-BR: "Embalado"
  es: "Guardado"
word_payable:
  en: "Payable"
  pt-BR: "A pagar"
  es: "Por pagar"
word_qr:
  en: "QR code"
  pt-BR: "Código QR"
  es: "Código QR"
word_receivable:
  en: "Receivable"
  pt-BR: "A receber"
  es: "Por cobrar"
word_returned:
  en: "Returned"
  pt-BR: "Retorno"
  es: "Devolución"
word_rfid:
  en: "RFID"
  pt-BR: "RFID"
  es: "RFID"
word_sent:
  en: "Sent"
  pt-BR: "Enviado"
  es: "Enviado"
word_tag_written:
  en: "Tag written"
  pt-BR: "Tag gravada"
  es: "Tag grabado"
word_tagged:
  en: "Individual"
  pt-BR: "Individual"
  es: "Individual"
word_unpacked:
  en: "Unpacked"
  pt-BR: "Desembalado"
  es: "Sacado"
word_warehouse:
  en: "Warehouse"
  pt-BR: "Galpão"
  es: "Almacén"
word_yes:
  en: "Yes"
  pt-BR: "Sim"
  es: "Sí"

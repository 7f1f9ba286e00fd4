//! The fields that a column can fill, and the headers by which each is recognised.

use serde::de::IntoDeserializer;
use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;
use utoipa::ToSchema;

use crate::spreadsheet::Cell;
use crate::translate;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportField {
    Code,
    Name,
    Model,
    Folder,
    Serial,
    Tracking,
    Quantity,
    DayRate,
    ReplacementValue,
    WeightKg,
    Watts,
    ModelActive,
    ShelfLocation,
    Status,
    StatusNote,
    RfidEpc,
    RfidTid,
    NfcUid,
    DmxUniverse,
    DmxAddress,
    DmxFootprint,
    IsCase,
    CaseCode,
    Kind,
    TaxId,
    Email,
    Phone,
    Address,
    City,
    Notes,
    Active,
}

impl ImportField {
    /// The header of the field's column in an export.
    pub fn label(self) -> String {
        match self {
            Self::Code => translate!("column_code"),
            Self::Name => translate!("column_name"),
            Self::Model => translate!("column_model"),
            Self::Folder => translate!("column_folder"),
            Self::Serial => translate!("column_serial"),
            Self::Tracking => translate!("column_tracking"),
            Self::Quantity => translate!("column_quantity"),
            Self::DayRate => translate!("column_day_rate"),
            Self::ReplacementValue => translate!("column_replacement_value"),
            Self::WeightKg => translate!("column_weight_kg"),
            Self::Watts => translate!("column_watts"),
            Self::ModelActive => translate!("column_model_active"),
            Self::ShelfLocation => translate!("column_shelf_location"),
            Self::Status => translate!("column_status"),
            Self::StatusNote => translate!("column_status_note"),
            Self::RfidEpc => translate!("column_rfid_epc"),
            Self::RfidTid => translate!("column_rfid_tid"),
            Self::NfcUid => translate!("column_nfc_uid"),
            Self::DmxUniverse => translate!("column_dmx_universe"),
            Self::DmxAddress => translate!("column_dmx_address"),
            Self::DmxFootprint => translate!("column_dmx_footprint"),
            Self::IsCase => translate!("column_is_case"),
            Self::CaseCode => translate!("column_case_code"),
            Self::Kind => translate!("column_kind"),
            Self::TaxId => translate!("column_tax_id"),
            Self::Email => translate!("column_email"),
            Self::Phone => translate!("column_phone"),
            Self::Address => translate!("column_address"),
            Self::City => translate!("column_city"),
            Self::Notes => translate!("column_notes"),
            Self::Active => translate!("column_active"),
        }
    }
}

/// Each field with its headers, as [`build_word_key`] returns them. Where a file has several of a
/// field's headers, the first in this list is suggested.
pub type FieldHeaders = [(ImportField, &'static str)];

/// In the order of the export's columns.
pub const ASSET_FIELDS: &FieldHeaders = &[
    (
        ImportField::Code,
        "internalreferenceserialnumber internereferentieexemplaar assetcode assettag assetstag \
         assetid code codigo cod patrimonio itemcode assetnumber barcode codigodebarras \
         barcodecode128 referencia",
    ),
    (
        ImportField::Name,
        "name nome nombre assetname itemname title equipment equipamento equipo product \
         produto producto articulo descricao descripcion item description",
    ),
    (
        ImportField::Model,
        "model modelo modelname assetmodel assettypesname nameindatabase naamindatabase \
         nomdanslabasededonnees",
    ),
    (
        ImportField::Folder,
        "folder pasta carpeta folderfolder mapmap dossierdossier category categoria productgroup \
         assetcategoriesname group grupo",
    ),
    (
        ImportField::Serial,
        "serial serialnumber serialno numerodeserie ndeserie nodeserie serie sn \
         manufacturerserialnumberserialnumber serialnumberserialnumber cfserialnumbertypetext \
         fabrikantserienummerexemplaar numerodeseriedufabricantnumerodeserie",
    ),
    (
        ImportField::Tracking,
        "tracking controle control trackingmethod stockcalculationmethod allowedstocktype \
         methodevoorraadberekening methodedecalculdesstocks",
    ),
    (
        ImportField::Quantity,
        "quantity quantidade cantidad qty qtd qtde cant currentquantity totalquantity \
         rentalbulkquantity huidigaantal quantiteactuelle stock estoque",
    ),
    (
        ImportField::DayRate,
        "dayrate diaria tarifadiaria dailyrate valordiaria valordadiaria rentalprice \
         rentalsalesprice assettypesdayrate verhuurverkoopprijs prixdelocationvente price preco \
         precio tarifa rate",
    ),
    (
        ImportField::ReplacementValue,
        "replacementvalue valordereposicao valordereposicion replacementcharge assettypesvalue \
         valuation value",
    ),
    (ImportField::WeightKg, "weightkg pesokg weight peso masskg assettypesmass"),
    (ImportField::Watts, "powerw potenciaw watts power potencia"),
    (ImportField::ModelActive, "modelactive modeloativo modeloactivo"),
    (
        ImportField::ShelfLocation,
        "shelflocation localizacao ubicacion shelf prateleira estante assetsstoragelocation \
         locationindefaultstocklocation location local",
    ),
    (ImportField::Status, "status estado situacao"),
    (ImportField::StatusNote, "statusnote notadostatus notadelestado"),
    (ImportField::RfidEpc, "rfidepc epc rfid rfidtag tagrfid etiquetarfid"),
    (ImportField::RfidTid, "rfidtid tid"),
    (ImportField::NfcUid, "nfcuid nfc nfctag"),
    (ImportField::DmxUniverse, "dmxuniverse universodmx universe universo"),
    (ImportField::DmxAddress, "dmxaddress enderecodmx direcciondmx"),
    (ImportField::DmxFootprint, "dmxchannels canaisdmx canalesdmx dmxfootprint footprint"),
    (ImportField::IsCase, "isacase eumcase esuncase iscase"),
    (ImportField::CaseCode, "packedin embaladoem guardadoen casecode parentcase"),
];

/// In the order of the export's columns.
pub const CLIENT_FIELDS: &FieldHeaders = &[
    (
        ImportField::Name,
        "name nome nombre clientname customername client customer cliente razaosocial \
         razonsocial companyname company empresa fullname",
    ),
    (ImportField::Kind, "type tipo kind clienttype tipodecliente"),
    (
        ImportField::TaxId,
        "taxid cpfcnpj identificacionfiscal cnpjcpf cnpj cpf nif cif rfc cuit vat vatnumber \
         taxnumber documento",
    ),
    (ImportField::Email, "email correo emailaddress correoelectronico"),
    (ImportField::Phone, "phone telefone telefono phonenumber telephone tel mobile celular movil"),
    (ImportField::Address, "address endereco direccion street"),
    (ImportField::City, "city cidade ciudad town municipio"),
    (ImportField::Notes, "notes observacoes notas note remarks comments obs observaciones"),
    (ImportField::Active, "active ativo activo"),
];

/// Returns `text` in lower case and without the accents of Latin letters.
pub fn fold_text(text: &str) -> String {
    if text.is_ascii() {
        return text.to_ascii_lowercase();
    }
    let mut folded = String::with_capacity(text.len());
    for character in text.nfd().flat_map(char::to_lowercase) {
        if !(is_combining_mark(character) && folded.ends_with(|base: char| base.is_ascii())) {
            folded.push(character);
        }
    }
    folded
}

/// Returns the letters and digits of `text`, folded, so that `Day_Rate` equals `day rate`.
pub fn build_word_key(text: &str) -> String {
    let mut key = fold_text(text);
    key.retain(|character| character.is_alphanumeric() && !"ºª".contains(character));
    key
}

/// The field of each column, by column index.
#[derive(Clone, Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct Mapping(Vec<Option<ImportField>>);

impl Mapping {
    pub fn suggest(fields: &FieldHeaders, header_cells: &[Cell]) -> Self {
        let keys: Vec<_> = header_cells.iter().map(|cell| build_header_key(&cell.text)).collect();
        let mut columns = vec![None; keys.len()];
        for (field, headers) in fields {
            let find_column = |header| keys.iter().position(|key| key == header);
            if let Some(index) = headers.split(' ').find_map(find_column) {
                columns[index] = Some(*field);
            }
        }
        Self(columns)
    }

    pub fn get_field(&self, column_index: usize) -> Option<ImportField> {
        *self.0.get(column_index)?
    }

    pub fn find_column(&self, field: ImportField) -> Option<usize> {
        self.0.iter().position(|column| *column == Some(field))
    }

    pub fn count_fields(&self) -> usize {
        self.0.iter().flatten().count()
    }
}

/// Drops a currency in brackets, as in `Price (R$)`. Any other unit changes the meaning.
fn build_header_key(header: &str) -> String {
    match header.strip_suffix([')', ']']).and_then(|rest| rest.rsplit_once(['(', '['])) {
        Some((name, unit)) if is_currency(unit.trim()) => build_word_key(name),
        _ => build_word_key(header),
    }
}

pub fn is_currency(text: &str) -> bool {
    let symbol = text.trim_start_matches(|character: char| character.is_ascii_uppercase());
    matches!(symbol, "$" | "€" | "£" | "¥") || iso_currency::Currency::from_code(text).is_some()
}

impl TryFrom<String> for Mapping {
    type Error = String;

    fn try_from(list: String) -> Result<Self, String> {
        let mut columns = Vec::new();
        for name in list.split(',') {
            let field = (!name.is_empty())
                .then(|| ImportField::deserialize(name.into_deserializer()))
                .transpose()
                .map_err(|error: serde::de::value::Error| error.to_string())?;
            if let Some(field) = field.filter(|_| columns.contains(&field)) {
                return Err(translate!("import_field_mapped_twice", field = field.label()));
            }
            columns.push(field);
        }
        Ok(Self(columns))
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::Language;

    #[test]
    fn suggest_recognises_the_export_headers_of_every_language() {
        for language in [Language::English, Language::Portuguese, Language::Spanish] {
            for fields in [ASSET_FIELDS, CLIENT_FIELDS] {
                let build_cell = |field: ImportField| Cell {
                    text: language.scope(|| field.label()),
                    ..Cell::default()
                };
                let cells: Vec<_> = fields.iter().map(|(field, _)| build_cell(*field)).collect();
                let expected: Vec<_> = fields.iter().map(|(field, _)| Some(*field)).collect();

                assert_eq!(Mapping::suggest(fields, &cells).0, expected, "{language:?}");
            }
        }
    }

    #[test]
    fn build_header_key_drops_a_currency_and_keeps_another_unit() {
        assert_eq!(["Preço (R$)", "Weight (lb)"].map(build_header_key), ["preco", "weightlb"]);
    }
}

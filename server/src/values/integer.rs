/// Defines an `i32` newtype that deserialises only from `$min..=$max`.
#[macro_export]
macro_rules! define_integer {
    ($(#[$attribute:meta])* $name:ident, $min:literal..=$max:literal) => {
        $(#[$attribute])*
        #[derive(Clone, Copy, Debug, PartialEq, serde::Deserialize, serde::Serialize)]
        #[serde(try_from = "i64")]
        pub struct $name(i32);

        impl $name {
            pub fn get(self) -> i32 {
                self.0
            }
        }

        impl TryFrom<i64> for $name {
            type Error = String;

            fn try_from(value: i64) -> Result<Self, String> {
                match value {
                    $min..=$max => Ok(Self(value as i32)),
                    _ => Err($crate::translate!("out_of_range", min = $min, max = $max)),
                }
            }
        }

        impl utoipa::PartialSchema for $name {
            fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
                utoipa::openapi::ObjectBuilder::new()
                    .schema_type(utoipa::openapi::Type::Integer)
                    .minimum(Some($min))
                    .maximum(Some($max))
                    .into()
            }
        }

        impl utoipa::ToSchema for $name {}
    };
}

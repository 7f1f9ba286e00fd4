//! The role table. Nothing else compares roles.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Role {
    Admin,
    Commercial,
    Warehouse,
    Field,
    Finance,
}

impl Role {
    pub fn permissions(self) -> &'static [Permission] {
        use Permission::*;
        match self {
            Self::Admin => &[
                Read,
                Scan,
                ManageAssets,
                EditPickLists,
                EditSales,
                ReadFinance,
                EditFinance,
                Administer,
            ],
            Self::Commercial => &[Read, EditPickLists, EditSales, ReadFinance],
            Self::Warehouse => &[Read, Scan, ManageAssets, EditPickLists],
            Self::Field => &[Read, Scan],
            Self::Finance => &[Read, ReadFinance, EditFinance],
        }
    }

    pub fn has_permission(self, permission: Permission) -> bool {
        self.permissions().contains(&permission)
    }
}

/// Implemented by the marker types in [`can`].
pub trait RequiredPermission: Send + Sync {
    const PERMISSION: Permission;
}

macro_rules! define_permissions {
    ($($(#[$attribute:meta])* $name:ident),+ $(,)?) => {
        #[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
        #[serde(rename_all = "snake_case")]
        pub enum Permission {
            $($(#[$attribute])* $name),+
        }

        /// A marker type for each permission, as in `Member<can::Scan>`.
        pub mod can {
            $(
                pub struct $name;

                impl super::RequiredPermission for $name {
                    const PERMISSION: super::Permission = super::Permission::$name;
                }
            )+
        }
    };
}

define_permissions! {
    /// Read assets, events, checks, clients, quotes, staff and fleet.
    Read,
    /// Scan, move, pack and report damage; run dispatch and return checks.
    Scan,
    /// Register and edit assets and models, write tags, print labels, run inventory, mark lost.
    ManageAssets,
    /// Edit pick lists, including swap, add and transfer during a check.
    EditPickLists,
    /// Edit clients, quotes, prices, events, staff and fleet.
    EditSales,
    /// Read finance and reports.
    ReadFinance,
    EditFinance,
    /// Folders, users, company settings, portals, import, full export and any delete.
    Administer,
}

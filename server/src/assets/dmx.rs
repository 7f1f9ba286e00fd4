//! Addressing of fixtures in DMX universes.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::{define_integer, problem};

const CHANNELS_PER_UNIVERSE: i32 = 512;

define_integer!(
    /// Art-Net counts from 0, and sACN up to 63,999.
    DmxUniverse, 0..=63_999
);
define_integer!(DmxAddress, 1..=512);
define_integer!(
    /// The number of channels that one fixture uses.
    DmxFootprint, 1..=512
);

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
pub struct DmxPatch {
    pub footprint: DmxFootprint,
    pub universe: DmxUniverse,
    pub address: DmxAddress,
}

impl DmxPatch {
    pub fn fits_in_universe(self) -> bool {
        fits_in_universe(self.address.get(), self.footprint.get())
    }

    /// Returns the patches of `fixture_count` consecutive fixtures, starting at this one.
    /// A fixture that would span two universes starts at address 1 of the next.
    pub(super) fn allocate(self, fixture_count: usize) -> ApiResult<Vec<Self>> {
        let footprint = self.footprint.get();
        let (mut universe, mut address) = (self.universe.get(), self.address.get());
        let mut patches = Vec::with_capacity(fixture_count);
        for _ in 0..fixture_count {
            if !fits_in_universe(address, footprint) {
                (universe, address) = (universe + 1, 1);
            }
            let (Ok(next_universe), Ok(next_address)) =
                (i64::from(universe).try_into(), i64::from(address).try_into())
            else {
                let problem = problem!("dmx_universes_exhausted", limit = universe - 1);
                return Err(ApiError::Invalid(problem.on_field("dmx.universe")));
            };
            patches.push(Self { universe: next_universe, address: next_address, ..self });
            address += footprint;
        }
        Ok(patches)
    }
}

fn fits_in_universe(address: i32, footprint: i32) -> bool {
    address + footprint - 1 <= CHANNELS_PER_UNIVERSE
}

/** The simulated device's default position. */
export const PARK_SLOPE = { lat: 40.6727, lng: -73.9833 };

/** Outside the region of every New York campaign. */
export const HOBOKEN = { lat: 40.744, lng: -74.0324 };

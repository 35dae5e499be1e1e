export const REAL_PIN = "4826"
export const DECOY_PIN = "1111"
export const WRONG_PIN = "9999"

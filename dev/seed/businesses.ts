import { BAKERY } from "./bakery"
import { BIKE_SHOP } from "./bikeShop"

export const BUSINESSES = [BAKERY, BIKE_SHOP]

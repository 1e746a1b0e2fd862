import { bakery } from "./bakery"
import { bikeShop } from "./bikeShop"
import { bookshop } from "./bookshop"
import { dogGroomer } from "./dogGroomer"
import { drivingSchool } from "./drivingSchool"
import { florist } from "./florist"
import { garage } from "./garage"
import { guesthouse } from "./guesthouse"
import { hairSalon } from "./hairSalon"
import { photographer } from "./photographer"
import { physiotherapy } from "./physiotherapy"
import { plumber } from "./plumber"
import { restaurant } from "./restaurant"
import { software } from "./software"
import { yogaStudio } from "./yogaStudio"

/** The check of claims was tuned on these. */
export const TRADES = [
  bakery,
  bikeShop,
  dogGroomer,
  florist,
  hairSalon,
  physiotherapy,
  plumber,
  restaurant,
  software,
  yogaStudio,
]

/** Written after the tuning, to measure it. docs/checks.md has their first result. */
export const HELD_OUT_TRADES = [bookshop, drivingSchool, garage, guesthouse, photographer]

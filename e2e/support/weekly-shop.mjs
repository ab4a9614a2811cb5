const ITEMS = [
  ['Apples', '1.5', 'kg', '3.20', 'Produce', '1'],
  ['Bananas', '6', 'pcs', '0.29', 'Produce', '1'],
  ['Cherry tomatoes', '500', 'g', '5.98', 'Produce', '1', 'On the vine'],
  ['Baby spinach', '1', 'packs', '', 'Produce', '1'],
  ['Whole milk', '2', 'liters', '1.35', 'Dairy', '4'],
  ['Greek yogurt', '4', 'pcs', '1.10', 'Dairy', '4'],
  ['Sourdough loaf', '1', 'pcs', '4.50', 'Bakery', '2'],
  ['Chicken thighs', '2', 'lbs', '4.79', 'Meat', '6'],
  ['Coffee beans', '1', 'packs', '12.99', 'Beverages', '10'],
  ['Laundry detergent', '1', 'boxes', '14.49', 'Household', '12'],
]

/** A realistic list, left open on List Detail. */
export async function writeWeeklyShop(shopper, budget = '60') {
  await shopper.newList('Weekly shop', budget)
  for (const [name, quantity, unit, price, category, aisle, note] of ITEMS) {
    await shopper.addItem({ name, quantity, unit, price, category, aisle, note })
  }
}

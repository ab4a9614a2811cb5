import { ONE } from '@/shared/lib/money'
import { UNIT_IDS, type LineFields } from '@/shared/storage'

/** What an item is until the shopper says otherwise. */
export const BLANK_LINE: LineFields = {
  name: '',
  quantity: ONE,
  unitId: UNIT_IDS.pcs,
  unitPrice: null,
  categoryId: null,
  aisle: null,
  note: null,
}

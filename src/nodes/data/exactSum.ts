import Big from 'big.js';
import { toBig, toNumber } from '../../model/decimal';

const UNITS_PER_ONE = 1e6;
// Up to 15 significant digits, a floating-point number identifies its decimal.
const MAX_UNIT_COUNT = 1e15;
const MAX_EXACT_TEXT_LENGTH = 15;

interface ExactSum {
  /** Returns false, and adds nothing, if `value` is not a number. */
  addValue(value: unknown): boolean;
  getTotal(): Big;
}

/** Adds usual amounts as integer millionths, which is much faster than `Big`. */
export function createExactSum(): ExactSum {
  let total = new Big(0);
  let pendingUnitCount = 0;

  function flushPendingUnits(): void {
    total = total.plus(new Big(pendingUnitCount).div(UNITS_PER_ONE));
    pendingUnitCount = 0;
  }

  return {
    getTotal() {
      flushPendingUnits();
      return total;
    },
    addValue(value) {
      const number = toNumber(value);
      if (number === null) {
        return false;
      }
      const unitCount = Math.round(number * UNITS_PER_ONE);
      const isExact =
        unitCount / UNITS_PER_ONE === number &&
        Math.abs(unitCount) < MAX_UNIT_COUNT &&
        (typeof value !== 'string' || value.length <= MAX_EXACT_TEXT_LENGTH);
      if (!isExact) {
        total = total.plus(toBig(value) as Big);
        return true;
      }
      pendingUnitCount += unitCount;
      if (Math.abs(pendingUnitCount) >= MAX_UNIT_COUNT) {
        flushPendingUnits();
      }
      return true;
    },
  };
}

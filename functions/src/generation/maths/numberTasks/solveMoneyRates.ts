import { createFormulaProblem } from '../createFormulaProblem';
import { formatCount } from '../formatNumber';
import { countNumbers, parseAmount, PRICE } from '../reading/amounts';
import { DECIMAL } from '../reading/numberLiteral';
import type { Problem, SheetItem } from '../types';

const RATE = new RegExp(`(${DECIMAL})%`);
const YEARS = /(?<![\d./])(\d\d?) years?\b/;
const INTEREST_TASK =
  /\b(?:find|calculate|work out|what is|how much)(?: the)? (?:simple )?interest\b(?! rate)/i;
const CHARGE_TASK =
  /\b(?:(?:find|calculate|work out|what is|how much is|how much should) the (?:sales )?|how much )(tip|tax|VAT|commission|deposit)\b[a-z ]*[.?]$/i;
/** Marks the stated amount as the charge itself, or as including it. */
const INCLUSIVE_AMOUNT = /\b(?:includ|after|total cost|earned \W?\d|with (?:tax|VAT))/i;
const TOPIC = 'Fractions and percentages of amounts';

function findSimpleInterest(price: string, rate: string, years: string): Problem[] {
  const { digits, unit } = parseAmount(price);
  const yearly = `${digits} ÷ 100 × ${rate}`;
  const solution = {
    rule: `Find ${rate}% for one year, then multiply by the number of years`,
    formula: `${yearly} × ${years}`,
    mistakes: [yearly, `${digits} + ${yearly} × ${years}`, `${yearly} × ${years} × 10`],
    unit,
  };
  const stem = `What is the simple interest on ${price} at ${rate}% a year for ${formatCount(Number(years), 'year')}?`;
  return createFormulaProblem(stem, solution, { concept: 'Simple interest', topic: TOPIC });
}

function findCharge(price: string, rate: string, name: string): Problem[] {
  const { digits, unit } = parseAmount(price);
  const formula = `${digits} ÷ 100 × ${rate}`;
  const solution = {
    rule: `Find 1%, then multiply by ${rate}`,
    formula,
    mistakes: [`${digits} + ${formula}`, `${digits} − ${formula}`, `${formula} × 10`],
    unit,
  };
  const stem = `The ${name} is ${rate}% of ${price}. How much is the ${name}?`;
  return createFormulaProblem(stem, solution, { concept: 'Percentages of amounts', topic: TOPIC });
}

/** Finds simple interest, or a tip, tax or commission, from an amount of money and a percentage. */
export function solveMoneyRates({ text }: SheetItem): Problem[] {
  const rate = RATE.exec(text)?.[1];
  const price = rate && PRICE.exec(text)?.[0];
  if (!rate || !price) return [];
  const years = YEARS.exec(text)?.[1];
  if (
    years &&
    countNumbers(text) === 3 &&
    /simple interest/i.test(text) &&
    INTEREST_TASK.test(text)
  )
    return findSimpleInterest(price, rate, years);
  const charge = CHARGE_TASK.exec(text)?.[1];
  return charge && countNumbers(text) === 2 && !INCLUSIVE_AMOUNT.test(text)
    ? findCharge(price, rate, charge)
    : [];
}

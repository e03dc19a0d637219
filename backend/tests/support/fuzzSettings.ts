/** The default seed is fixed, so that `npm test` is repeatable. Set both variables for a longer search. */
export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 20_260_621);
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

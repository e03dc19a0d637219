import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createValidationError } from '../http/apiError.ts';
import { sendMailJob } from '../jobs/sendMailJob.ts';
import { createQuoteNotificationMail } from '../mail/quoteNotificationMail.ts';
import { findQuotableModel, wasPricePublished } from '../repositories/quotableModelRepository.ts';
import { countQuotesSince, insertQuote, lockQuote } from '../repositories/quoteRepository.ts';
import { listCompanyUsers } from '../repositories/userRepository.ts';
import type { User } from '../schemas/accountSchemas.ts';
import type { NewQuote, Quote } from '../schemas/quoteSchemas.ts';
import { getQuoteView } from '../services/quoteViews.ts';
import { runWithUserLock } from '../services/runWithUserLock.ts';
import { DAY_MS } from '../time.ts';

/** A repeated id returns the stored request, also when its model has left the catalog since. */
export function createQuote(
  { caller, body }: { caller: User; body: NewQuote },
  dependencies: Dependencies,
): Promise<Quote> {
  return runWithUserLock(dependencies.database, caller.id, async (transaction) => {
    if (!(await lockQuote(transaction, body.id)))
      await storeQuote(transaction, caller.id, body, dependencies);
    return getQuoteView(transaction, { userId: caller.id, id: body.id });
  });
}

async function storeQuote(
  transaction: Database,
  userId: string,
  { seenPrice, consentAt, ...fields }: NewQuote,
  { config, clock, jobQueue }: Dependencies,
): Promise<void> {
  const now = clock.now();
  const model = await findQuotableModel(transaction, fields.modelId, now);
  if (!model) throw new ApiError(422, 'modelUnavailable', `modelId ${fields.modelId} is not in the catalog`);
  if (seenPrice && !(await wasPricePublished(transaction, fields.modelId, seenPrice))) {
    throw createValidationError('seenPrice was never published for this model', { seenPrice: 'invalid' });
  }
  const dailyLimit = config.QUOTES_PER_USER_PER_DAY;
  if ((await countQuotesSince(transaction, userId, new Date(now.getTime() - DAY_MS))) >= dailyLimit) {
    throw new ApiError(422, 'tooManyQuotes', `A user can send at most ${dailyLimit} requests in 24 hours`);
  }

  const isInserted = await insertQuote(transaction, {
    ...fields,
    ...model,
    ...seenPrice,
    userId,
    hasProjectSummaryConsent: Boolean(fields.projectSummary),
    // The phone's clock can be ahead, and consent cannot follow the request.
    consentAt: new Date(Math.min(Date.parse(consentAt), now.getTime())),
    createdAt: now,
  });
  if (!isInserted) return;

  for (const { email, language } of await listCompanyUsers(transaction, model.companyId)) {
    const message = createQuoteNotificationMail(language, { to: email, modelName: model.modelName });
    await jobQueue.enqueue(transaction, sendMailJob, message);
  }
}

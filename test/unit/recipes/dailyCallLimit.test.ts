import { limitDailyCalls } from '@/server/recipes/model/dailyCallLimit';
import type { CompletionRequest } from '@/server/recipes/model/languageModel';

afterEach(() => jest.useRealTimers());

test('limitDailyCalls rejects calls past the limit until the next UTC day', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T23:59:00Z') });
  const createCompletion = jest.fn().mockResolvedValue({ status: 'refused' });
  const languageModel = limitDailyCalls({ createCompletion }, 1);
  const request = {} as CompletionRequest;
  await languageModel.createCompletion(request);
  await expect(languageModel.createCompletion(request)).rejects.toMatchObject({ code: 'model_unavailable' });
  jest.advanceTimersByTime(60_000);
  await languageModel.createCompletion(request);
  expect(createCompletion).toHaveBeenCalledTimes(2);
});

import Ajv from 'ajv';
import type { FakeExchange } from './createFakeAiProviders';
import geminiContract from './fixtures/gemini-generate-content.schema.json';
import openAiContract from './fixtures/openai-chat-completions.schema.json';

const ajv = new Ajv({
  strict: false,
  schemas: [geminiContract, openAiContract],
});

function parseQuery({ searchParams }: URL): object {
  return Object.fromEntries(
    [...searchParams].map(([name, value]) => [
      name,
      name === 'pageSize' || name === 'limit' ? Number(value) : value,
    ]),
  );
}

/** Lists how the request and the response of `exchange` break their provider's contract. */
export function listContractViolations({
  request,
  response,
}: FakeExchange): string[] {
  const { $id } =
    request.url.host === 'api.openai.com' ? openAiContract : geminiContract;
  const isModelList = request.method === 'GET';
  const messages: [definition: string, value: unknown][] = [
    isModelList
      ? ['ListModelsQuery', parseQuery(request.url)]
      : ['Request', request.body],
  ];
  if (response) {
    const successDefinition = isModelList ? 'ListModelsResponse' : 'Response';
    messages.push([
      response.status === 200 ? successDefinition : 'ErrorResponse',
      response.body,
    ]);
  }
  return messages.flatMap(([definition, value]) =>
    ajv.validate(`${$id}#/definitions/${definition}`, value)
      ? []
      : [`${definition}: ${ajv.errorsText()}`],
  );
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface CompletionRequest {
  messages: ChatMessage[];
  responseSchema: { name: string; schema: Record<string, unknown> };
  maxOutputTokens: number;
  signal: AbortSignal;
}

export type Completion = { status: 'complete'; text: string } | { status: 'truncated' | 'refused' };

export interface LanguageModel {
  /** Rejects with the `ApiError` code `model_unavailable` when the endpoint fails or `signal` aborts. */
  createCompletion(request: CompletionRequest): Promise<Completion>;
}

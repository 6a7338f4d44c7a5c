import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Keys of `answersByDate` are local Gregorian dates, `YYYY-MM-DD`. */
  saveAnswers(answersByDate: { [dateKey: string]: string }, defaultAnswer: string): void;
}

export const NativeSiriIOS = TurboModuleRegistry.get<Spec>('NativeSiriIOS');

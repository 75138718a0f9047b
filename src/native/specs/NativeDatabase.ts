import { type TurboModule, TurboModuleRegistry } from 'react-native';

type Statement = {
  name: string;
  /** Strings, numbers and nulls. Codegen has no type for a mixed array. */
  parameters: ReadonlyArray<unknown>;
};

export interface Spec extends TurboModule {
  /** Resolves to the rows as a JSON array: one JNI call rather than one for each value. */
  query(statement: Statement): Promise<string>;
  execute(statements: ReadonlyArray<Statement>): Promise<void>;
}

export const NativeDatabase =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotDatabase');

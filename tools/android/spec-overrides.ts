const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function toKotlinType(javaDeclaration: string): string {
  const javaType = javaDeclaration.replace('@Nullable', '').trim();
  const suffix = javaDeclaration.includes('@Nullable') ? '?' : '';
  return (KOTLIN_TYPES[javaType] ?? javaType) + suffix;
}

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(Boolean);
}

/** The abstract methods of a generated Java spec, as Kotlin signatures. */
function listSpecSignatures(javaSource: string): string[] {
  const methods = javaSource.matchAll(
    /public abstract ([@\w ]+) (\w+)\(([^)]*)\);/g,
  );
  return [...methods].map(([, returnType, name, parameterList]) => {
    const parameters = splitParameters(parameterList).map(parameter => {
      const nameIndex = parameter.lastIndexOf(' ') + 1;
      return `${parameter.slice(nameIndex)}: ${toKotlinType(
        parameter.slice(0, nameIndex),
      )}`;
    });
    return `${name}(${parameters.join(', ')}): ${toKotlinType(returnType)}`;
  });
}

/** An expression body with no declared type is listed as `inferred`, which matches no spec. */
function listOverrideSignatures(kotlinSource: string): string[] {
  const methods = kotlinSource.matchAll(
    /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?\s*([={])/g,
  );
  return [...methods].map(([, name, parameterList, returnType, bodyStart]) => {
    const implicitType = bodyStart === '{' ? 'Unit' : 'inferred';
    return `${name}(${splitParameters(parameterList).join(', ')}): ${
      returnType ?? implicitType
    }`;
  });
}

const LIFECYCLE_SIGNATURES = ['initialize(): Unit', 'invalidate(): Unit'];

/** Compares a module with its spec, as the Kotlin compiler would. Returns one line for each difference. */
export function findOverrideErrors(
  javaSource: string,
  kotlinSource: string,
): string[] {
  const expected = listSpecSignatures(javaSource);
  if (expected.length === 0) {
    return ['the spec has no abstract method'];
  }
  const actual = listOverrideSignatures(kotlinSource).filter(
    signature => !LIFECYCLE_SIGNATURES.includes(signature),
  );
  return [
    ...expected
      .filter(signature => !actual.includes(signature))
      .map(signature => `missing override ${signature}`),
    ...actual
      .filter(signature => !expected.includes(signature))
      .map(signature => `${signature} overrides nothing`),
  ];
}

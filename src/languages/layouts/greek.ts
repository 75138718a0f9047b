import type { LayoutDefinition } from './layout-definition';

/** ELOT 1000, with the accents on long presses instead of a dead key. */
export const GREEK_LAYOUT: LayoutDefinition = {
  rows: ['; ς ε ρ τ υ θ ι ο π', 'α σ δ φ γ η ξ κ λ', 'ζ χ ψ ω β ν μ'],
  alternates: {
    α: 'ά',
    ε: 'έ',
    η: 'ή',
    ι: 'ί ϊ ΐ',
    ο: 'ό',
    υ: 'ύ ϋ ΰ',
    ω: 'ώ',
  },
  period: ". ; ! ' « » - : @ …",
  lettersLabel: 'ΑΒΓ',
};

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AnswerText } from './AnswerText';

describe('AnswerText', () => {
  it('draws emphasis', async () => {
    await render(<AnswerText markdown="Tip **5%** or *less*" />);

    expect(screen.getByText('5%')).toHaveStyle({ fontFamily: 'Inter-Bold' });
    expect(screen.getByText('less')).toHaveStyle({ fontStyle: 'italic' });
  });

  it('numbers a list inside a bulleted list', async () => {
    await render(<AnswerText markdown={'- Dough\n  1. Mix\n  2. Bake'} />);

    expect(screen.getByText('2.')).toBeOnTheScreen();
  });

  it('opens nothing when a link is pressed', async () => {
    await render(<AnswerText markdown="[Trains](https://example.org)" />);

    await fireEvent.press(screen.getByText('Trains'));

    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('draws the description of an image in place of the image', async () => {
    await render(
      <AnswerText markdown="![A tram](https://example.org/a.png)" />,
    );

    expect(screen.getByText('A tram')).toBeOnTheScreen();
    expect(JSON.stringify(screen.toJSON())).not.toContain('example.org');
  });
});

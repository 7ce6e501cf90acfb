import chords from './chords.json';
import designer from './designer.json';
import keyboard from './keyboard.json';
import pro from './pro.json';
import saving from './saving.json';
import shell from './shell.json';
import step from './step.json';
import voicings from './voicings.json';

export default {
  ...chords,
  ...designer,
  ...keyboard,
  ...pro,
  ...saving,
  ...shell,
  ...step,
  ...voicings,
};

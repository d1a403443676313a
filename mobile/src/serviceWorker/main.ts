// The first listener to answer a request takes it, so the shell's fallback comes last.
import './media';
import './push';
import './uploads';
import './shell';

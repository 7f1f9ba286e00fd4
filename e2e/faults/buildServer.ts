import { runCargo } from '../../scripts/command';

export default function buildServer() {
  runCargo(['build', '--release']);
}

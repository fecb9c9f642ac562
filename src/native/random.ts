// Defines `crypto.getRandomValues`, which Hermes lacks and `randomBytes` calls.
import 'react-native-get-random-values';
import { randomBytes } from '@noble/hashes/utils.js';
import type { RandomService } from '../services/services';

export const random: RandomService = { getBytes: randomBytes };

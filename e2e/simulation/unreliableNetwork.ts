import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { SeededRandom } from '@dev/testing/seededRandom';

const LOST_REQUEST_RATE = 0.1;
const LOST_RESPONSE_RATE = 0.15;

export interface UnreliableNetwork {
  httpAdapter: AxiosAdapter;
  isFaulty: boolean;
}

export function createUnreliableNetwork(random: SeededRandom): UnreliableNetwork {
  const sendRequest = axios.getAdapter('http');
  const failAtRate = (rate: number) => {
    if (network.isFaulty && random.generateFraction() < rate) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
  };
  const network: UnreliableNetwork = {
    isFaulty: false,
    async httpAdapter(config) {
      failAtRate(LOST_REQUEST_RATE);
      const response = await sendRequest(config);
      failAtRate(LOST_RESPONSE_RATE);
      return response;
    },
  };
  return network;
}

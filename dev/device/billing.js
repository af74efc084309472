import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert } from 'react-native';

import { createFakeBilling } from '../billing/createFakeBilling';

// An Android alert has at most three buttons.
const OUTCOMES = ['cancel', 'failure', 'success'];

function chooseOutcome(planId) {
  return new Promise((resolve) => {
    const buttons = OUTCOMES.map((outcome) => ({ text: outcome, onPress: () => resolve(outcome) }));
    Alert.alert('Fake store', `Choose the outcome of buying ${planId}.`, buttons);
  });
}

export const billing = createFakeBilling({ keyValueStore: AsyncStorage, chooseOutcome });

import { basicServices } from './basics';

export const connectPhoneDatabase = basicServices.connectDatabase;

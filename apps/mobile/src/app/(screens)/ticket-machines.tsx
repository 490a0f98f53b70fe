export { TicketMachinesScreen as default } from '@/features/articles/presentation/ticket-machines-screen';

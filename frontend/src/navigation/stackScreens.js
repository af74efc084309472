import { TabNavigator } from './TabNavigator';
import { ROUTES } from './routes';

import { AmendSessionScreen } from '@/features/amendments/screens/AmendSessionScreen';
import { FinishTimeScreen } from '@/features/amendments/screens/FinishTimeScreen';
import { VoidSessionScreen } from '@/features/amendments/screens/VoidSessionScreen';
import { OnboardingScreen } from '@/features/auth/screens/OnboardingScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '@/features/auth/screens/VerifyCodeScreen';
import { BillingScreen } from '@/features/claims/screens/BillingScreen';
import { ClientDetailScreen } from '@/features/clients/screens/ClientDetailScreen';
import { ClientFormScreen } from '@/features/clients/screens/ClientFormScreen';
import { ImageViewerScreen } from '@/features/evidence/screens/ImageViewerScreen';
import { InvoiceCameraScreen } from '@/features/evidence/screens/InvoiceCameraScreen';
import { InvoiceScreen } from '@/features/evidence/screens/InvoiceScreen';
import { LinkInvoiceScreen } from '@/features/evidence/screens/LinkInvoiceScreen';
import { PhotoCameraScreen } from '@/features/evidence/screens/PhotoCameraScreen';
import { SignatureScreen } from '@/features/evidence/screens/SignatureScreen';
import { SignerScreen } from '@/features/evidence/screens/SignerScreen';
import { UnsignedReasonScreen } from '@/features/evidence/screens/UnsignedReasonScreen';
import { ExportScreen } from '@/features/export/screens/ExportScreen';
import { IncidentScreen } from '@/features/incidents/screens/IncidentScreen';
import { IncidentsScreen } from '@/features/incidents/screens/IncidentsScreen';
import { RecordIncidentScreen } from '@/features/incidents/screens/RecordIncidentScreen';
import { UpdateIncidentScreen } from '@/features/incidents/screens/UpdateIncidentScreen';
import { NoShowScreen } from '@/features/manualEntry/screens/NoShowScreen';
import { PastVisitScreen } from '@/features/manualEntry/screens/PastVisitScreen';
import { PlansScreen } from '@/features/plans/screens/PlansScreen';
import { LiveSessionScreen } from '@/features/sessions/screens/LiveSessionScreen';
import { RemoteSessionScreen } from '@/features/sessions/screens/RemoteSessionScreen';
import { RemoteSessionsScreen } from '@/features/sessions/screens/RemoteSessionsScreen';
import { ReviewSessionScreen } from '@/features/sessions/screens/ReviewSessionScreen';
import { SessionDetailScreen } from '@/features/sessions/screens/SessionDetailScreen';
import { StartSessionScreen } from '@/features/sessions/screens/StartSessionScreen';
import { DeleteAccountScreen } from '@/features/settings/screens/DeleteAccountScreen';
import { DeletionNoticeScreen } from '@/features/settings/screens/DeletionNoticeScreen';
import { DeletionPendingScreen } from '@/features/settings/screens/DeletionPendingScreen';
import { DownloadDataScreen } from '@/features/settings/screens/DownloadDataScreen';
import { PrivacyScreen } from '@/features/settings/screens/PrivacyScreen';
import { ProfileScreen } from '@/features/settings/screens/ProfileScreen';
import { SectorScreen } from '@/features/settings/screens/SectorScreen';
import { ThemeScreen } from '@/features/settings/screens/ThemeScreen';
import { SharedWithMeScreen } from '@/features/sharedWithMe/screens/SharedWithMeScreen';
import { InviteViewerScreen } from '@/features/sharing/screens/InviteViewerScreen';
import { SharingScreen } from '@/features/sharing/screens/SharingScreen';
import { SyncStatusScreen } from '@/features/sync/screens/SyncStatusScreen';
import { InvitationScreen } from '@/features/team/screens/InvitationScreen';
import { InviteWorkerScreen } from '@/features/team/screens/InviteWorkerScreen';
import { MembershipScreen } from '@/features/team/screens/MembershipScreen';
import { ProviderFormScreen } from '@/features/team/screens/ProviderFormScreen';
import { TeamScreen } from '@/features/team/screens/TeamScreen';
import { WorkerScreen } from '@/features/team/screens/WorkerScreen';

// For screens whose own horizontal strokes the iOS back gesture would take.
const WITHOUT_SWIPE_BACK = { gestureEnabled: false };

const SIGN_IN_SCREENS = [
  { name: ROUTES.SIGN_IN, component: SignInScreen },
  { name: ROUTES.VERIFY_CODE, component: VerifyCodeScreen },
];

const ONBOARDING_SCREENS = [{ name: ROUTES.ONBOARDING, component: OnboardingScreen }];

const DOWNLOAD_DATA_SCREEN = { name: ROUTES.DOWNLOAD_DATA, component: DownloadDataScreen };

const DELETION_NOTICE_SCREENS = [{ name: ROUTES.DELETION_NOTICE, component: DeletionNoticeScreen }];

const DELETION_PENDING_SCREENS = [
  { name: ROUTES.DELETION_PENDING, component: DeletionPendingScreen },
  DOWNLOAD_DATA_SCREEN,
];

const ACCOUNT_SCREENS = [
  { name: ROUTES.TABS, component: TabNavigator },
  { name: ROUTES.CLIENT_DETAIL, component: ClientDetailScreen },
  { name: ROUTES.CLIENT_FORM, component: ClientFormScreen },
  { name: ROUTES.PLANS, component: PlansScreen },
  { name: ROUTES.SHARING, component: SharingScreen },
  { name: ROUTES.INVITE_VIEWER, component: InviteViewerScreen },
  { name: ROUTES.SHARED_WITH_ME, component: SharedWithMeScreen },
  { name: ROUTES.PROFILE, component: ProfileScreen },
  { name: ROUTES.SECTOR, component: SectorScreen },
  { name: ROUTES.THEME, component: ThemeScreen },
  { name: ROUTES.PRIVACY, component: PrivacyScreen },
  DOWNLOAD_DATA_SCREEN,
  { name: ROUTES.DELETE_ACCOUNT, component: DeleteAccountScreen },
  { name: ROUTES.SYNC_STATUS, component: SyncStatusScreen },
  { name: ROUTES.EXPORT_SESSIONS, component: ExportScreen },
  { name: ROUTES.START_SESSION, component: StartSessionScreen },
  { name: ROUTES.PAST_VISIT, component: PastVisitScreen },
  { name: ROUTES.NO_SHOW, component: NoShowScreen },
  { name: ROUTES.BILLING, component: BillingScreen },
  { name: ROUTES.LIVE_SESSION, component: LiveSessionScreen },
  { name: ROUTES.REVIEW_SESSION, component: ReviewSessionScreen },
  { name: ROUTES.SESSION_DETAIL, component: SessionDetailScreen },
  { name: ROUTES.REMOTE_SESSIONS, component: RemoteSessionsScreen },
  { name: ROUTES.REMOTE_SESSION, component: RemoteSessionScreen },
  { name: ROUTES.TEAM, component: TeamScreen },
  { name: ROUTES.PROVIDER_FORM, component: ProviderFormScreen },
  { name: ROUTES.INVITE_WORKER, component: InviteWorkerScreen },
  { name: ROUTES.WORKER, component: WorkerScreen },
  { name: ROUTES.INVITATION, component: InvitationScreen },
  { name: ROUTES.MEMBERSHIP, component: MembershipScreen },
  { name: ROUTES.PHOTO_CAMERA, component: PhotoCameraScreen },
  { name: ROUTES.IMAGE_VIEWER, component: ImageViewerScreen, options: WITHOUT_SWIPE_BACK },
  { name: ROUTES.SIGNATURE, component: SignatureScreen, options: WITHOUT_SWIPE_BACK },
  { name: ROUTES.SIGNER, component: SignerScreen },
  { name: ROUTES.UNSIGNED_REASON, component: UnsignedReasonScreen },
  { name: ROUTES.INVOICE, component: InvoiceScreen },
  { name: ROUTES.INVOICE_CAMERA, component: InvoiceCameraScreen },
  { name: ROUTES.LINK_INVOICE, component: LinkInvoiceScreen },
  { name: ROUTES.RECORD_INCIDENT, component: RecordIncidentScreen },
  { name: ROUTES.UPDATE_INCIDENT, component: UpdateIncidentScreen },
  { name: ROUTES.INCIDENT, component: IncidentScreen },
  { name: ROUTES.INCIDENTS, component: IncidentsScreen },
  { name: ROUTES.AMEND_SESSION, component: AmendSessionScreen },
  { name: ROUTES.VOID_SESSION, component: VoidSessionScreen },
  { name: ROUTES.FINISH_TIME, component: FinishTimeScreen },
];

/** Lists the screens that the user can reach. The first one is the initial screen. */
export function listStackScreens({ user, needsSignIn }, deletionNotice) {
  if (deletionNotice) return DELETION_NOTICE_SCREENS;
  if (!user) return SIGN_IN_SCREENS;
  if (user.purgeAt) return DELETION_PENDING_SCREENS;
  if (!(user.name && user.sector && user.role)) return ONBOARDING_SCREENS;
  return needsSignIn ? [...ACCOUNT_SCREENS, ...SIGN_IN_SCREENS] : ACCOUNT_SCREENS;
}

import { isFuture } from "date-fns/isFuture";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import StackHeader from "../../components/StackHeader";
import { getExportJob } from "../../database/exportJobs";
import { exportJobs } from "../../database/schema/exportTables";
import useFormatters from "../../hooks/useFormatters";
import useLiveQuery from "../../hooks/useLiveQuery";
import ActiveLink from "./ActiveLink";
import LinkCreation from "./LinkCreation";
import useShareLink from "./useShareLink";

export default function ShareLinkScreen({ route }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const job = useLiveQuery(getExportJob, [route.params.exportJobId], [exportJobs]);
  const actions = useShareLink(job);
  const Content = job.shareLink && isFuture(job.shareLink.expiresAt) ? ActiveLink : LinkCreation;

  return (
    <Content
      header={<StackHeader title={t("sharing.title")} />}
      shareLink={job.shareLink}
      actions={actions}
    >
      <Card>
        <ListRow
          icon={job.isZip ? "archive-outline" : "document-text-outline"}
          title={job.fileName}
          subtitle={formatByteSize(job.byteSize)}
        />
      </Card>
    </Content>
  );
}

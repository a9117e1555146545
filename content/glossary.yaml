- acronym: MAC
  expansion: Mandatory Access Control
  meaning: The system grants access by comparing labels with clearances, and owners cannot override it.
- acronym: MAC
  expansion: Media Access Control
  meaning: The link layer that gives each network interface its hardware address.
- acronym: MAC
  expansion: Message Authentication Code
  meaning: A tag computed with a shared key that shows a message is unaltered and came from a key holder.
- acronym: PAM
  expansion: Privileged Access Management
  meaning: Tools that vault administrator credentials, lend them for a limited time and record their use.
- acronym: PAM
  expansion: Pluggable Authentication Modules
  meaning: The Linux and Unix framework that lets programs share configurable sign-in methods.
- acronym: RA
  expansion: Recovery Agent
  meaning: A person or account authorized to recover keys or decrypt data when the owner cannot.
- acronym: RA
  expansion: Registration Authority
  meaning: Verifies who is asking for a certificate before the certificate authority issues it.
- acronym: RBAC
  expansion: Role-based Access Control
  meaning: Permissions belong to job roles, and people get them by holding a role.
- acronym: RBAC
  expansion: Rule-based Access Control
  meaning: Conditions set by an administrator, such as time of day, decide access for everyone alike.
- acronym: SAN
  expansion: Storage Area Network
  meaning: A dedicated network that presents shared block storage to servers.
- acronym: SAN
  expansion: Subject Alternative Name
  meaning: The certificate extension that lists every name for which the certificate is valid.
- acronym: SOC
  expansion: Security Operations Center
  meaning: The team that watches alerts, triages them and starts the response.
- acronym: SOC
  expansion: System and Organization Controls
  meaning: Reports in which an independent auditor gives an opinion on the controls of a service provider.
